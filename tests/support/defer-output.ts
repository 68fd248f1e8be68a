import type { TestServer } from "./test-server";
import { waitUntil } from "./wait-until";

type DeferredOutput = { waitForRequest(): Promise<void>; resolveOutput(output: object): void };

/** Makes the model's next answer for `outputName` wait for `resolveOutput`. */
export function deferOutput({ chatModel }: Pick<TestServer, "chatModel">, outputName: string): DeferredOutput {
  const requestCount = chatModel.getRequests(outputName).length;
  let resolveOutput: DeferredOutput["resolveOutput"] = () => {};
  chatModel.queueOutput(outputName, new Promise<object>((resolve) => (resolveOutput = resolve)));
  return {
    resolveOutput,
    waitForRequest: () =>
      waitUntil(() => chatModel.getRequests(outputName).length > requestCount, `outputName=${outputName} is requested`),
  };
}
