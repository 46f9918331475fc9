import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {DATABASE_NAME} from '../../domain/records/StoredFormat';

// A named database is SQLite on both phones, so `setMany` is one transaction. The
// default store is not: on iOS it is loose files, and it starts afresh when it cannot parse its manifest.
export const database = createAsyncStorage(DATABASE_NAME);
