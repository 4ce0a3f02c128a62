import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook, useAppTheme } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { Icon } from "../../../common/components/Icon";
import { IconBadge } from "../../../common/components/IconBadge";
import { TOOL_ICONS } from "../toolIcons";

export function ToolBadge({ tool }: { tool: ToolDefinition }): ReactElement {
  const styles = useStyles();
  const { categoryColors } = useAppTheme();
  return (
    <View>
      <IconBadge
        icon={TOOL_ICONS[tool.id]}
        tintColor={categoryColors[tool.category]}
      />
      {tool.remote && (
        <View style={styles.remoteMarker}>
          <Icon name="cloud-outline" size={12} color="textSecondary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  remoteMarker: {
    position: "absolute",
    top: -5,
    right: -7,
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
