import { clamp } from "@sheaf/common/math/clamp";
import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useAppNavigation } from "../../../app/navigation/routes";
import {
  MAX_CONTENT_WIDTH,
  MAX_FONT_SCALE,
  SCREEN_MARGIN,
} from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Card } from "../../../common/components/Card";
import { Section } from "../../../common/components/Section";
import { Touchable } from "../../../common/components/Touchable";
import { useToolStrings } from "../hooks/useToolStrings";
import { openTool } from "../services/openTool";
import { ToolBadge } from "./ToolBadge";

const MIN_TILE_WIDTH = 80;
const MAX_COLUMN_COUNT = 6;

const ToolTile = memo(function ToolTile({
  tool,
  columnCount,
  showsFullName,
}: {
  tool: ToolDefinition;
  showsFullName?: boolean;
  columnCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name, shortName } = useToolStrings()(tool.id);
  return (
    <Touchable
      aria-label={name}
      accessibilityHint={tool.remote ? t("home.needsInternet") : undefined}
      onPress={() => openTool(navigation, { toolId: tool.id })}
      style={[
        styles.tile,
        { width: `${Math.floor(1000 / columnCount) / 10}%` },
      ]}
    >
      <ToolBadge tool={tool} />
      <AppText variant="tile" align="center">
        {showsFullName ? name : shortName}
      </AppText>
    </Touchable>
  );
});

export function ToolGrid({
  title,
  tools,
  showsFullNames,
}: {
  title: string;
  tools: readonly ToolDefinition[];
  /** A short name, such as "To JPG", is ambiguous outside its category. */
  showsFullNames?: boolean;
}): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
  const tileWidth = MIN_TILE_WIDTH * clamp(fontScale, 1, MAX_FONT_SCALE);
  const columnCount = Math.min(
    Math.floor(gridWidth / tileWidth),
    MAX_COLUMN_COUNT,
  );
  if (tools.length === 0) return null;
  return (
    <Section title={title}>
      <Card style={styles.grid}>
        {tools.map((tool) => (
          <ToolTile
            key={tool.id}
            tool={tool}
            columnCount={columnCount}
            showsFullName={showsFullNames}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: 4,
    paddingVertical: 7,
  },
  tile: {
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 3,
    paddingVertical: 7,
  },
});
