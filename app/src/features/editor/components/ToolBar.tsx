import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../../../app/theme/theme";
import { MIN_TOUCH_SIZE } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Icon } from "../../../common/components/Icon";
import { Touchable } from "../../../common/components/Touchable";
import { playHaptic } from "../../../common/haptics";
import { useIsNarrowScreen } from "../../../common/hooks/useIsNarrowScreen";
import { confirmRemoval, setActiveTool } from "../state/actions";
import { useEditor, useEditorState } from "../state/Editor";
import type { EditorTool } from "../tools/EditorTool";
import { EDITOR_TOOLS } from "../tools/editorTools";

function ToolButton({
  tool: { id, icon },
}: {
  tool: EditorTool;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const editor = useEditor();
  const isNarrow = useIsNarrowScreen();
  const isActive = useEditorState(({ activeToolId }) => activeToolId === id);
  const color = isActive ? "primary" : "textSecondary";
  const name = t(`editor.tools.${id}.name`);

  function toggleTool(): void {
    playHaptic("tick");
    setActiveTool(editor, isActive ? null : id);
  }

  return (
    <Touchable
      role="switch"
      aria-label={name}
      aria-checked={isActive}
      onPress={
        id === "whiteout"
          ? () => confirmRemoval(editor, toggleTool)
          : toggleTool
      }
      style={styles.button}
    >
      <View style={[styles.badge, isActive && styles.activeBadge]}>
        <Icon name={icon} color={color} />
      </View>
      <AppText
        variant="tile"
        color={color}
        style={[styles.name, isNarrow && styles.narrowName]}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

export function ToolBar({
  onHeightChange,
}: {
  onHeightChange(height: number): void;
}): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: bottom }]}
    >
      <ScrollView
        horizontal
        role="toolbar"
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tools}
      >
        {EDITOR_TOOLS.map((tool) => (
          <ToolButton key={tool.id} tool={tool} />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tools: { flexGrow: 1, justifyContent: "center" },
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 88,
    alignItems: "center",
    gap: 2,
    paddingVertical: 7,
  },
  badge: {
    width: MIN_TOUCH_SIZE - 2,
    height: 34,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
  },
  activeBadge: { backgroundColor: colors.primaryContainer },
  name: { paddingHorizontal: 2, fontSize: 11, letterSpacing: -0.2 },
  narrowName: { fontSize: 10 },
}));
