import type { Billing } from "@/lib/services/billing";

export function createDevBilling(_apiUrl: string): Billing {
  return {};
}
