import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./src/app/App";
import { createDeviceServices } from "./src/services/createDeviceServices";

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
