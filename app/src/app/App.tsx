import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import type { Services } from "../services/Services";
import { EngineHost } from "./EngineHost";
import { loadApp } from "./loadApp";
import { createAppServices, ServicesContext } from "./ServicesContext";
import { ThemedRoot } from "./ThemedRoot";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [appServices] = useState(() => createAppServices(services));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void loadApp(appServices).then(() => setIsLoaded(true));
  }, [appServices]);

  if (!isLoaded) return null;
  return (
    <ServicesContext value={appServices}>
      <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
        <EngineHost />
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemedRoot />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
