import type { Billing } from './types';

/** The app sells nothing through the stores. The operator activates a company on the server. */
export const billing: Billing = {
  getStatus: async () => 'unavailable',
  purchase: async () => 'unavailable',
};
