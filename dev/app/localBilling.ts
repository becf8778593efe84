import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Billing, Plan, PlanStatus } from '../../src/device/billing';

const STORAGE_KEY = 'billing/planId';

const FREE_PLAN: Plan = {
  id: 'free',
  name: 'Free',
  description: 'Every feature, for any number of members.',
  priceLabel: '£0',
};

const PLANS: Plan[] = [
  FREE_PLAN,
  {
    id: 'monthly',
    name: 'Monthly supporter',
    description: 'Helps to keep Stamproll going. Stop at any time.',
    priceLabel: '£6 a month',
  },
  {
    id: 'yearly',
    name: 'Yearly supporter',
    description: 'The same, for the price of ten months.',
    priceLabel: '£60 a year',
  },
];

async function getPlan(): Promise<PlanStatus> {
  const planId = await AsyncStorage.getItem(STORAGE_KEY);
  const currentPlan = PLANS.find((plan) => plan.id === planId) ?? FREE_PLAN;
  return { currentPlan, availablePlans: PLANS.filter((plan) => plan !== currentPlan) };
}

/** Stores the plan on the device and charges nothing. */
export const localBilling: Billing = {
  getPlan,
  restore: getPlan,
  async purchase(planId) {
    if (!PLANS.some((plan) => plan.id === planId)) throw new Error(`Unknown planId "${planId}"`);
    await AsyncStorage.setItem(STORAGE_KEY, planId);
    return getPlan();
  },
};
