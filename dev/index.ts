import { App } from "@sheaf/app/app/App.tsx";
import { createDeviceServices } from "@sheaf/app/services/createDeviceServices";
import type { Services } from "@sheaf/app/services/Services";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";
import { createBrowserServices } from "./browser/createBrowserServices";
import { preventClippedScrolling } from "./browser/preventClippedScrolling";
import { PlaceholderAdSlot } from "./fakes/PlaceholderAdSlot";

const services: Services = {
  ...(Platform.OS === "web" ? createBrowserServices() : createDeviceServices()),
  AdSlot: PlaceholderAdSlot,
};

if (Platform.OS === "web") preventClippedScrolling();
registerRootComponent(() => createElement(App, { services }));
