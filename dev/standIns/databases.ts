import { createStore } from 'idb-keyval';

export const recordDatabase = createStore('tapfinch-records', 'records');
export const photoDatabase = createStore('tapfinch-photos', 'photos');
