import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../common/components/AppText";
import { Header } from "../../../common/components/Header";
import { IconButton } from "../../../common/components/IconButton";
import { useToolStrings } from "../hooks/useToolStrings";
import {
  toggleFavoriteTool,
  useShortcutsStore,
} from "../services/shortcutsStore";
import { ToolBadge } from "./ToolBadge";

/** Back and the favourite star. `hasTitle` adds the name, for a screen with no ToolHeading. */
export function ToolHeader({
  tool,
  hasTitle,
}: {
  tool: ToolDefinition;
  hasTitle?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { name } = useToolStrings()(tool.id);
  const isFavorite = useShortcutsStore(({ favoriteToolIds }) =>
    favoriteToolIds.includes(tool.id),
  );
  return (
    <Header title={hasTitle ? name : undefined}>
      <IconButton
        icon={isFavorite ? "star" : "star-outline"}
        color={isFavorite ? "primary" : "text"}
        label={t(isFavorite ? "tool.removeFavorite" : "tool.addFavorite")}
        onPress={() => toggleFavoriteTool(tool.id)}
      />
    </Header>
  );
}

export function ToolHeading({ tool }: { tool: ToolDefinition }): ReactElement {
  const { name, hint } = useToolStrings()(tool.id);
  return (
    <View style={styles.heading}>
      <ToolBadge tool={tool} />
      <View style={styles.labels}>
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingTop: 4,
  },
  labels: { flex: 1 },
});
