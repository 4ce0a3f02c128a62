import { createRootComponent } from "@sheaf/app/app/createRootComponent.tsx";
import { createDeviceServices } from "@sheaf/app/services/createDeviceServices";
import { postWithXhr } from "@sheaf/app/services/remote/postWithXhr";
import type { Services } from "@sheaf/app/services/Services";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createBrowserServices } from "./browser/createBrowserServices";
import { preventClippedScrolling } from "./browser/preventClippedScrolling";
import { PlaceholderAdSlot } from "./fakes/PlaceholderAdSlot";
import { selectRemoteServices } from "./fakes/selectRemoteServices";

function createPhoneServices(): Services {
  const device = createDeviceServices();
  return {
    ...device,
    ...selectRemoteServices(
      process.env.EXPO_PUBLIC_SERVER_URL,
      device,
      (upload) => postWithXhr(device.files, upload),
    ),
  };
}

const services: Services = {
  ...(Platform.OS === "web" ? createBrowserServices() : createPhoneServices()),
  AdSlot: PlaceholderAdSlot,
};

if (Platform.OS === "web") preventClippedScrolling();
registerRootComponent(createRootComponent(services));
