// A named database of async-storage 3: SQLite on both phones, where each call is one transaction.
import {Buffer} from 'buffer';
import {Platform} from 'react-native';
import {databaseValues, nativeCall} from '../../test/fakeDisk';

const ANDROID_CURSOR_BYTES = 2 * 1024 * 1024;
const MAX_SQL_VARIABLES = 999;

export function createAsyncStorage(databaseName) {
  const values = databaseValues(databaseName);
  const fullError = () => new Error('database or disk is full (code 13 SQLITE_FULL)');

  function valueOf(key) {
    const value = values.get(key) ?? null;
    if (Platform.OS === 'android' && value && Buffer.byteLength(value) > ANDROID_CURSOR_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  const write = (name, entries) =>
    nativeCall({name, target: entries, writes: true, fullError}, (isCutShort) => {
      if (!isCutShort) {
        Object.entries(entries).forEach(([key, value]) => values.set(key, value));
      }
    });
  const remove = (name, keys) =>
    nativeCall({name, target: keys, writes: true}, () => keys.forEach((key) => values.delete(key)));

  return {
    getItem: (key) => nativeCall({name: 'getItem', target: key}, () => valueOf(key)),
    getMany: (keys) =>
      nativeCall({name: 'getMany', target: keys}, () => {
        if (keys.length > MAX_SQL_VARIABLES) {
          throw new Error('too many SQL variables');
        }
        return Object.fromEntries(keys.map((key) => [key, valueOf(key)]));
      }),
    getAllKeys: () => nativeCall({name: 'getAllKeys'}, () => [...values.keys()]),
    setItem: (key, value) => write('setItem', {[key]: value}),
    setMany: (entries) => write('setMany', entries),
    removeItem: (key) => remove('removeItem', [key]),
    removeMany: (keys) => remove('removeMany', keys),
    clear: () => remove('clear', [...values.keys()]),
  };
}
