import { App } from "@/app/app";
import type * as DeviceServices from "@/lib/device/create-device-services";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { createBrowserServices } from "./browser/create-browser-services";
import { createDevBilling } from "./fake-billing";
import { PreviewFrame } from "./preview/preview-frame";

const DEFAULT_API_PORT = 3_000;
const isPreview = Platform.OS === "web";

/** The dev server runs on the bundler's host. The preview also accepts `?apiPort=`, which the tests use. */
function getApiUrl(): string {
  const apiPort: string | number = Constants.expoConfig?.extra?.apiPort || DEFAULT_API_PORT;
  if (isPreview) {
    return `http://${location.hostname}:${Number(new URLSearchParams(location.search).get("apiPort") ?? apiPort)}`;
  }
  return `http://${new URL(`http://${Constants.expoConfig?.hostUri}`).hostname}:${apiPort}`;
}

/** The preview must not evaluate this module, because expo-notifications prints a warning in a browser. */
function loadDeviceServices(): typeof DeviceServices {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require("@/lib/device/create-device-services");
}

const apiUrl = getApiUrl();
const platformServices = isPreview ? createBrowserServices(apiUrl) : loadDeviceServices().createDeviceServices(apiUrl);
const services = { ...platformServices, billing: createDevBilling(apiUrl) };

function DevApp(): ReactElement {
  const app = <App services={services} />;
  return isPreview ? <PreviewFrame apiUrl={apiUrl}>{app}</PreviewFrame> : app;
}

registerRootComponent(DevApp);
