import type { PromoCheck } from '../api/account';
import type { Entitlement, Plan } from '../entitlement';

/**
 * A store's subscriptions. It tells the server of a purchase by its own channel: the server never
 * takes the app's word. Calls reject with an Error whose message the user can read.
 */
export interface BillingService {
  getEntitlement(): Promise<Entitlement>;
  /** Resolves with the entitlement afterwards, which is unchanged if the user backed out. */
  purchase(plan: Plan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** Opens the store's page for changing or ending the subscription. */
  manage(): Promise<void>;
  checkPromo(code: string): Promise<PromoCheck>;
}
