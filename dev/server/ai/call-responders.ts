import type { FakeResponders } from "./fake-responder";

export const callResponders: FakeResponders = {};
