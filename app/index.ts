import { registerRootComponent } from "expo";
import { createRootComponent } from "./src/app/createRootComponent";
import { createDeviceServices } from "./src/services/createDeviceServices";

registerRootComponent(createRootComponent(createDeviceServices()));
