import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "../../common/components/Icon";
import { FilesScreen } from "../../features/files/screens/FilesScreen";
import { SettingsScreen } from "../../features/settings/screens/SettingsScreen";
import { HomeScreen } from "../../features/tools/screens/HomeScreen";
import { useServices } from "../ServicesContext";
import { createStylesHook, useAppTheme } from "../theme/theme";
import { RADII, TEXT_VARIANTS } from "../theme/tokens";
import type { StackScreenProps, TabRoutes } from "./routes";

const TAB_BAR_HEIGHT = 66;
const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Tools: "view-grid-outline",
  Files: "folder-outline",
  Settings: "cog-outline",
};

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator({
  navigation,
}: StackScreenProps<"Tabs">): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { subscribeToIncomingFiles } = useServices();

  useEffect(
    () =>
      subscribeToIncomingFiles((file) =>
        navigation.push("Tool", { toolId: "view", sources: [file] }),
      ),
    [navigation, subscribeToIncomingFiles],
  );

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: styles.label,
        tabBarIconStyle: styles.indicator,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarIcon: ({ focused, color }) => (
          <View style={[styles.indicator, focused && styles.activeIndicator]}>
            <Icon name={TAB_ICONS[route.name]} tintColor={color} />
          </View>
        ),
      })}
    >
      <Tabs.Screen
        name="Tools"
        component={HomeScreen}
        options={{ title: t("home.tab") }}
      />
      <Tabs.Screen
        name="Files"
        component={FilesScreen}
        options={{ title: t("files.title") }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t("settings.title") }}
      />
    </Tabs.Navigator>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { paddingTop: 3, elevation: 0 },
  label: { ...TEXT_VARIANTS.tile, marginTop: 3, fontWeight: "normal" },
  indicator: {
    width: 60,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.card,
  },
  activeIndicator: { backgroundColor: colors.primaryContainer },
}));
