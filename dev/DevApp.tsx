import { deviceServices } from "@fantamates/mobile/src/device/services";
import { Root } from "@fantamates/mobile/src/Root";
import type { ReactNode } from "react";

import { localPushGateway } from "./push/app-gateway";

// Kept out of the entry file, so that adding a route refreshes the app instead of restarting it.
const routes = require.context("../apps/mobile/app", true, /\.tsx$/);

const device = deviceServices();
// A service worker would go on serving the code from before each edit.
const services = {
  ...device,
  releases: undefined,
  pushGateway: localPushGateway(device.backend.url),
};

export function DevApp(): ReactNode {
  return <Root routes={routes} services={services} />;
}
