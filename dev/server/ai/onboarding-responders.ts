import type { FakeResponders } from "./fake-responder";

export const onboardingResponders: FakeResponders = {};
