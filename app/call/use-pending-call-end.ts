export function usePendingCallEnd(): void {}
