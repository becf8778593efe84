export interface Plan {
  id: string;
  name: string;
  description: string;
  /** Formatted by the billing provider, such as "£9 a month". */
  priceLabel: string;
}

export interface PlanStatus {
  currentPlan: Plan;
  availablePlans: Plan[];
}

/** Each method resolves with the status after the call. No feature depends on the plan. */
export interface Billing {
  getPlan(): Promise<PlanStatus>;
  purchase(planId: string): Promise<PlanStatus>;
  restore(): Promise<PlanStatus>;
}
