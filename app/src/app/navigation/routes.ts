import {
  useNavigation,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { OptionValues } from "@sheaf/common/model/job";
import type { ToolId } from "@sheaf/common/tools/toolIds";
import type { FileSource } from "../../features/intake/services/importSource";

export type TabRoutes = {
  Tools: undefined;
  Files: undefined;
  Settings: undefined;
};

export interface ToolRouteParams {
  toolId: ToolId;
  /** Files to start with, instead of the picker. */
  sources?: FileSource[];
  /** Option values that replace the defaults. */
  options?: OptionValues;
  /** The editor draft to continue, whose PDF is in `sources`. */
  draftId?: string;
  /** The page that a canvas opens at. */
  pageIndex?: number;
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Tool: ToolRouteParams;
  About: undefined;
  Progress: undefined;
  Result: { entryId: string };
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
