import { createStore, del, get, set } from 'idb-keyval';

import type { Cache } from './cache.service';

const store = createStore('fieldstack-cache', 'files');

export const cache: Cache = {
  read: (name) => get(name, store),
  write: (name, bytes) => set(name, bytes, store),
  remove: (name) => del(name, store),
};
