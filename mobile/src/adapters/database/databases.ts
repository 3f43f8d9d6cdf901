import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseOpener } from './types';

export const databases: DatabaseOpener = {
  open: (name) => openDatabaseAsync(name),
  delete: (name) => deleteDatabaseAsync(name),
};
