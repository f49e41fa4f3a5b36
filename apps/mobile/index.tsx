import { registerRootComponent } from "expo";
import { ctx } from "expo-router/_ctx";
import { Platform } from "react-native";

import { deviceServices } from "./src/device/services";
import { Root } from "./src/Root";

const services = deviceServices();
const start = (): void => registerRootComponent(() => <Root routes={ctx} services={services} />);

// React makes errors as it loads. If the bundle's top level is on their stack, Chromium parses the
// whole bundle again to describe them to an inspector. Phones need the root registered at once.
if (Platform.OS === "web") queueMicrotask(start);
else start();
