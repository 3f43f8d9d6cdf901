export type SyncRoutes = {
  SyncStatus: undefined;
};

export const syncScreens = {};
