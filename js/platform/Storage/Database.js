import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {DATABASE_NAME} from '../../domain/records/StoredFormat';

// A named database is SQLite on both phones and IndexedDB in the browser, so `setMany` is one transaction. The
// default store is not: on iOS it is loose files, and it starts afresh when it cannot parse its manifest.
export const database = createAsyncStorage(DATABASE_NAME);

/** For small values kept outside the records, each under its owner's prefix. */
export const keyValue = {
  getItem: (key) => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value),
};
