import { createContext, use } from 'react';
import type { Api } from '../core/api/client';
import type { Clock } from '../core/clock';
import type { BillingService } from '../core/services/billing';
import type { PushService } from '../core/services/push';
import type { Translator } from '../core/services/translator';

/** What an entry point hands to the app. */
export interface Services {
  api: Api;
  clock: Clock;
  billing?: BillingService;
  push?: PushService;
  translator?: Translator;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app was started without its services.');
  return services;
}
