import {database} from './Database';

/** For small values kept outside the records, each under its owner's prefix. */
export const keyValue = {
  getItem: (key) => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value),
};
