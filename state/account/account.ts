import { useQuery } from '@tanstack/react-query';
import { getAccount, type User } from '../../core/api/account';
import { MINUTE, SECOND } from '../../core/clock';
import { cachedEntitlementAt, trialDaysLeft } from '../../core/entitlement';
import { useOnline } from '../connection';
import { keyOf, PERSISTED, storeQueryData } from '../queryClient';
import { useServices } from '../services';
import { useSignedIn } from '../session';
import { useNow } from '../useNow';

const ACCOUNT_KEY = keyOf(getAccount, {});

interface StoredAccount {
  user: User;
  /** By the device's clock, which may be set wrong: only the time since then counts. */
  receivedAt: number;
}

export const storeAccount = (account: StoredAccount): void => storeQueryData(ACCOUNT_KEY, account);

function standingAt(now: number, { user, receivedAt }: StoredAccount) {
  const checkedAt = Date.parse(user.checkedAt);
  const trialEndsAt = Date.parse(user.trialEndsAt);
  const serverNow = checkedAt + Math.max(0, now - receivedAt);
  return {
    user,
    entitlement: cachedEntitlementAt(serverNow, { ...user, trialEndsAt, checkedAt }),
    daysLeft: trialDaysLeft(serverNow, trialEndsAt),
  };
}

export type Account = ReturnType<typeof standingAt>;

/** The server's last word on the account, and what follows from it by now. */
export function useAccount() {
  const { api, clock } = useServices();
  const now = useNow();
  return useQuery<StoredAccount, Error, Account>({
    queryKey: ACCOUNT_KEY,
    queryFn: async ({ signal }) => ({
      user: await api.call(getAccount, {}, { signal }),
      receivedAt: clock.now(),
    }),
    select: (stored) => standingAt(now, stored),
    enabled: useSignedIn(),
    // While the server is out of reach, this is the call that notices its return.
    refetchInterval: useOnline() ? 15 * MINUTE : 10 * SECOND,
    ...PERSISTED,
  });
}
