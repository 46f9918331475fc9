import {createStore, delMany, get, getMany, keys, set, setMany} from 'idb-keyval';
import {DATABASE_NAME} from '../../domain/records/StoredFormat';

// The same IndexedDB store that async-storage would use. That library never reconnects once the browser has closed the
// database, as clearing a site's data does, and it hides which error was a full disk.
const store = createStore(DATABASE_NAME, 'entries');

export const database = {
  getAllKeys: () => keys(store),
  getItem: async (key) => (await get(key, store)) ?? null,
  async getMany(wanted) {
    const values = await getMany(wanted, store);
    return Object.fromEntries(wanted.map((key, at) => [key, values[at] ?? null]));
  },
  setItem: (key, value) => set(key, value, store),
  setMany: (entries) => setMany(Object.entries(entries), store),
  removeMany: (unwanted) => delMany(unwanted, store),
};
