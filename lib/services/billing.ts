export type Billing = object;

export function createUnavailableBilling(): Billing {
  return {};
}
