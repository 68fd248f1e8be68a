import type { FakeResponders } from "./fake-responder";

export const learningResponders: FakeResponders = {};
