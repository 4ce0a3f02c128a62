import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { ProgressScreen } from "../../features/jobs/screens/ProgressScreen";
import { ResultScreen } from "../../features/jobs/screens/ResultScreen";
import { AboutScreen } from "../../features/settings/screens/AboutScreen";
import { ToolScreen } from "../../features/tools/screens/ToolScreen";
import type { StackRoutes } from "./routes";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator
      // On iOS 26 swipe-back defaults to the whole screen, where it would capture sliders and drags.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ children }) => (
        <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Tool" component={ToolScreen} />
      <Stack.Screen
        name="Progress"
        component={ProgressScreen}
        options={{ animation: "fade", gestureEnabled: false }}
      />
      <Stack.Screen name="Result" component={ResultScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
