/** The environment for an automated run of Expo CLI, in which it contacts no outside host. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  ...process.env,
  CI: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};
