import { registerRootComponent } from "expo";
import { ctx } from "expo-router/_ctx";

import { deviceServices } from "./src/device/services";
import { Root } from "./src/Root";

const services = deviceServices();

registerRootComponent(() => <Root routes={ctx} services={services} />);
