import type { Billing, BillingStatus, PurchaseResult } from '../../mobile/src/adapters/types';

/** An app store whose purchase dialog always ends with `purchaseResult`. */
export function createFakeBilling(purchaseResult: PurchaseResult = 'purchased'): Billing {
  let status: BillingStatus = purchaseResult === 'unavailable' ? 'unavailable' : 'notSubscribed';
  return {
    getStatus: async () => status,
    async purchase() {
      if (purchaseResult === 'purchased') status = 'subscribed';
      return purchaseResult;
    },
  };
}
