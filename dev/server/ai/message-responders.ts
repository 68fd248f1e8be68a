import type { FakeResponders } from "./fake-responder";

export const messageResponders: FakeResponders = {};
