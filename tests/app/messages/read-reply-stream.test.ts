import { readReplyStream } from "@/app/messages/read-reply-stream";

/** Starts reading a stream that stays open. Returns its request's signal and a function that writes a heartbeat. */
function openReplyStream(): { getSignal(): AbortSignal; sendHeartbeat(): void } {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const writer = writable.getWriter();
  const sendRequest = jest.fn().mockResolvedValue({ body: readable });
  void readReplyStream({ sendRequest }, "message-id", { signal: new AbortController().signal, onProgress: jest.fn() });
  return {
    getSignal: () => sendRequest.mock.lastCall[2].signal,
    sendHeartbeat: () => void writer.write(new TextEncoder().encode(":\n\n")),
  };
}

describe("readReplyStream", () => {
  it("aborts a stream that is silent for 15 s", async () => {
    const stream = openReplyStream();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(stream.getSignal().aborted).toBe(true);
  });

  it("keeps a slow stream open while heartbeats arrive", async () => {
    const stream = openReplyStream();

    await jest.advanceTimersByTimeAsync(10_000);
    stream.sendHeartbeat();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(stream.getSignal().aborted).toBe(false);
  });
});
