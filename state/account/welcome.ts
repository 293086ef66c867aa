import { createDeviceStore } from '../deviceStore';

/** What is left to show after signing in on this device, before the first forecast. */
export const useWelcome = createDeviceStore('welcome', {
  pending: false,
  /** Why the promo code given at sign-up was refused. */
  promoError: null as string | null,
});

export const finishWelcome = (): void =>
  void useWelcome.setState({ pending: false, promoError: null });
