export function RingListener(): null {
  return null;
}
