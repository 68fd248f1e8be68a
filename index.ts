import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/app";
import { createDeviceServices } from "@/lib/device/create-device-services";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL was not set when the app was built");
}
const services = createDeviceServices(apiUrl.replace(/\/$/, ""));

registerRootComponent(() => createElement(App, { services }));
