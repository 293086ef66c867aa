import type { Plan } from '../../core/entitlement';

interface PlanOffer {
  name: string;
  price: string;
  period: string;
}

/** The prices are a build's settings, and must match those of its store. */
export const PLAN_OFFERS: Record<Plan, PlanOffer> = {
  monthly: {
    name: 'Monthly',
    price: process.env.EXPO_PUBLIC_MONTHLY_PRICE ?? '$4.99',
    period: 'a month',
  },
  yearly: {
    name: 'Yearly',
    price: process.env.EXPO_PUBLIC_YEARLY_PRICE ?? '$39.99',
    period: 'a year',
  },
};
