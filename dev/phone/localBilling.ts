import { checkPromo, getAccount } from '../../core/api/account';
import type { Api } from '../../core/api/client';
import type { BillingService } from '../../core/services/billing';
import { useSession } from '../../state/session';
import { showToast } from '../../state/toast';

/** Stands in for a store. It takes no money, and tells the dev server of a purchase directly. */
export function localBilling(api: Api, address: string): BillingService {
  const getEntitlement = async () => (await api.call(getAccount, {})).entitlement;
  return {
    getEntitlement,
    restore: getEntitlement,
    checkPromo: (code) => api.call(checkPromo, { body: { code } }),
    manage: async () => showToast('The test store has no page of subscriptions.'),
    async purchase(plan) {
      const reply = await fetch(`${address}/dev/billing/purchase`, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${useSession.getState().token}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify({ plan }),
      }).catch(() => null);
      if (!reply?.ok) throw new Error('The purchase did not go through.');
      return getEntitlement();
    },
  };
}
