/** Counts the calls that this process serves. */
export type CallCapacity = {
  /** The user's own sessions do not count, because a new one replaces them. */
  hasCapacityFor(userId: string): boolean;
  /** Counts a session of the user for as long as `runSession` runs. */
  trackSession(userId: string, runSession: () => Promise<void>): Promise<void>;
};

export function createCallCapacity(maxConcurrentCalls: number): CallCapacity {
  const sessions = new Set<{ userId: string }>();

  return {
    hasCapacityFor: (userId) =>
      [...sessions].filter((session) => session.userId !== userId).length < maxConcurrentCalls,
    async trackSession(userId, runSession) {
      const session = { userId };
      sessions.add(session);
      try {
        await runSession();
      } finally {
        sessions.delete(session);
      }
    },
  };
}
