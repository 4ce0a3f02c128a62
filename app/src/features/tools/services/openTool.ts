import { StackActions, type NavigationAction } from "@react-navigation/native";
import type { ToolRouteParams } from "../../../app/navigation/routes";

const DOUBLE_TAP_INTERVAL_MS = 500;

let lastOpened = { toolId: "", time: 0 };

/** Pushes a Tool screen. It also works inside a sheet, where `navigation` has no `push`. */
export function openTool(
  navigation: { dispatch(action: NavigationAction): void },
  params: ToolRouteParams,
): void {
  const time = Date.now();
  if (
    params.toolId === lastOpened.toolId &&
    time - lastOpened.time < DOUBLE_TAP_INTERVAL_MS
  )
    return;
  lastOpened = { toolId: params.toolId, time };
  navigation.dispatch(StackActions.push("Tool", params));
}
