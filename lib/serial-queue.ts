type RunInOrder = (operation: () => Promise<void>, signal?: AbortSignal) => Promise<void>;

/** Returns a function that runs `operation` after every earlier one has settled, unless `signal` has aborted by then. */
export function createSerialQueue(): RunInOrder {
  let lastSettlement: Promise<unknown> = Promise.resolve();
  return (operation, signal) => {
    const result = lastSettlement.then(() => (signal?.aborted ? undefined : operation()));
    lastSettlement = Promise.allSettled([result]);
    return result;
  };
}
