import { SyncStatusScreen } from './SyncStatusScreen';

export type SyncRoutes = {
  SyncStatus: undefined;
};

export const syncScreens = { SyncStatus: SyncStatusScreen };
