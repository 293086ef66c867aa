import { useMutation, useQuery } from '@tanstack/react-query';
import { getAccount } from '../../core/api/account';
import type { Plan } from '../../core/entitlement';
import type { BillingService } from '../../core/services/billing';
import { invalidate } from '../queryClient';
import { useServices } from '../services';
import { showError, showToast } from '../toast';
import type { Account } from './account';

export const NO_PURCHASES = 'Purchases are not available in this build.';

/** The store's actions. After each, the server is asked what the account now is. */
export function useBilling() {
  const { billing } = useServices();
  const { mutate: run, isPending: busy } = useMutation({
    async mutationFn(action: (store: BillingService) => Promise<string | void>) {
      if (!billing) throw new Error(NO_PURCHASES);
      const outcome = await action(billing);
      await invalidate(getAccount);
      if (outcome) showToast(outcome);
    },
    onError: showError,
  });

  return {
    available: billing !== undefined,
    busy,
    purchase: (plan: Plan) =>
      run(async (store) =>
        (await store.purchase(plan)) === 'active' ? 'Thank you. Your plan is active.' : undefined,
      ),
    restore: () =>
      run(async (store) => {
        if ((await store.restore()) !== 'active') throw new Error('No subscription was found.');
        return 'Your subscription is restored.';
      }),
    manage: () => run((store) => store.manage()),
  };
}

/** A renewal or lapse can reach the store first. Where the two differ, the server is asked again. */
export function useStoreCheck(account: Account | undefined): void {
  const { billing } = useServices();
  useQuery({
    queryKey: ['store', 'entitlement'],
    async queryFn() {
      const entitlement = await billing?.getEntitlement();
      if (entitlement !== account?.entitlement) await invalidate(getAccount);
      return entitlement;
    },
    enabled: billing !== undefined && account !== undefined,
  });
}
