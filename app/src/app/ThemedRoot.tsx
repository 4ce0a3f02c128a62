import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";
import { useEffect, type ReactElement } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { SnackbarHost } from "../common/snackbar/SnackbarHost";
import { PasswordPrompt } from "../features/intake/components/PasswordPrompt";
import { RecoveredPhotoDialog } from "../features/intake/components/RecoveredPhotoDialog";
import { useSettingsStore } from "../features/settings/services/settingsStore";
import { RootNavigator } from "./navigation/RootNavigator";
import { DARK_THEME, LIGHT_THEME, type AppTheme } from "./theme/theme";

function toNavigationTheme({ dark, colors }: AppTheme): Theme {
  const { primary, background, surface, text, border, error } = colors;
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary,
      background,
      card: surface,
      text,
      border,
      notification: error,
    },
  };
}

export function ThemedRoot(): ReactElement {
  const preference = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const theme =
    (preference === "auto" ? systemScheme : preference) === "dark"
      ? DARK_THEME
      : LIGHT_THEME;

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <NavigationContainer
      theme={toNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      <PaperProvider theme={theme}>
        <StatusBar style={theme.dark ? "light" : "dark"} />
        <RootNavigator />
        <PasswordPrompt />
        <RecoveredPhotoDialog />
        <SnackbarHost />
      </PaperProvider>
    </NavigationContainer>
  );
}
