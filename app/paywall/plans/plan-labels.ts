import type { PlanOffer } from "@/lib/services/billing";
import type { PaidPlan } from "@/shared/api/entitlement";
import { formatCount } from "@/shared/format-count";

export const PLAN_LABELS: Record<PaidPlan, { name: string; period: string }> = {
  weekly: { name: "Weekly", period: "week" },
  yearly: { name: "Yearly", period: "year" },
};

export function describeRenewalTerms({ plan, price, trialDayCount }: PlanOffer): string {
  const charge = `${price} a ${PLAN_LABELS[plan].period}`;
  const firstCharge = trialDayCount === null ? charge : `Free for ${formatCount(trialDayCount, "day")}, then ${charge}`;
  return `${firstCharge}. Renews automatically until you cancel in the store.`;
}
