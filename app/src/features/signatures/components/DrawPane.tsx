import {
  useCallback,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { AppText } from "../../../common/components/AppText";
import { Icon } from "../../../common/components/Icon";
import { IconButton } from "../../../common/components/IconButton";
import { PaperPanel } from "./PaperPanel";
import { StrokeSurface } from "./StrokeSurface";

interface DrawPaneProps {
  strokePaths: readonly string[];
  color: string;
  onChange: Dispatch<SetStateAction<string[]>>;
}

export function DrawPane({
  strokePaths,
  color,
  onChange,
}: DrawPaneProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEmpty = strokePaths.length === 0;
  const addStroke = useCallback(
    (path: string) => onChange((paths) => [...paths, path]),
    [onChange],
  );
  return (
    <PaperPanel>
      <View style={styles.guide}>
        <View style={styles.baseline}>
          <Icon name="close" size={18} color="paperLine" />
        </View>
        {isEmpty && (
          <AppText variant="caption" color="onPaper" style={styles.hint}>
            {t("signatures.drawHint")}
          </AppText>
        )}
      </View>
      <StrokeSurface
        label={t("signatures.drawingArea")}
        strokePaths={strokePaths}
        color={color}
        onStrokeEnd={addStroke}
      />
      <View style={styles.actions}>
        <IconButton
          icon="undo"
          color="onPaper"
          label={t("signatures.undoStroke")}
          isDisabled={isEmpty}
          onPress={() => onChange(strokePaths.slice(0, -1))}
        />
        <IconButton
          icon="trash-can-outline"
          color="onPaper"
          label={t("common.clear")}
          isDisabled={isEmpty}
          onPress={() => onChange([])}
        />
      </View>
    </PaperPanel>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  guide: { position: "absolute", left: 20, right: 20, top: "60%", gap: 8 },
  baseline: {
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderColor: colors.paperLine,
  },
  hint: { textAlign: "center", opacity: 0.65 },
  actions: { flexDirection: "row", alignSelf: "flex-end", margin: 2 },
}));
