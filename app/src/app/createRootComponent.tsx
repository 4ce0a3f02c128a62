import { reloadAppAsync } from "expo";
import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from "react";
import { AppState } from "react-native";
import type { Services } from "../services/Services";
import { App } from "./App";

// The reload fails until the Activity has resumed.
function reloadIfActive(): void {
  if (AppState.currentState === "active")
    void reloadAppAsync("the Activity was recreated");
}

function RuntimeReloader(): null {
  useEffect(() => {
    reloadIfActive();
    const subscription = AppState.addEventListener("change", reloadIfActive);
    return () => subscription.remove();
  }, []);
  return null;
}

/**
 * Android mounts the root again in the same runtime when it recreates the
 * Activity, as on a change of the font size. Expo's speech module then stays
 * shut down, and a picker that was open stays busy, so the runtime is reloaded.
 */
export function createRootComponent(services: Services): ComponentType {
  let hasMounted = false;
  function recordMount(): void {
    hasMounted = true;
  }

  return function Root(): ReactElement {
    const [isRemount] = useState(hasMounted);
    useEffect(recordMount, []);
    return isRemount ? <RuntimeReloader /> : <App services={services} />;
  };
}
