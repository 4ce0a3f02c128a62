import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { CONTENT_COLUMN } from "../../../app/theme/tokens";
import { Card } from "../../../common/components/Card";
import { SwitchRow } from "../../../common/components/ToggleRows";

export const DRAWING_BAR_HEIGHT = 84;

export interface DrawingMode {
  isDrawing: boolean;
  setIsDrawing(isDrawing: boolean): void;
}

/** Floats over the pages, and chooses whether one finger draws or scrolls. */
export function DrawingBar({
  isDrawing,
  setIsDrawing,
}: DrawingMode): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Card style={styles.card}>
        <SwitchRow
          title={t("privacy.redact.drawBoxes")}
          description={t(
            isDrawing ? "privacy.redact.drawHint" : "privacy.redact.reviewHint",
          )}
          value={isDrawing}
          onChange={setIsDrawing}
        />
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ floatingShadow }) => ({
  bar: {
    ...CONTENT_COLUMN,
    position: "absolute",
    bottom: 12,
    pointerEvents: "box-none",
  },
  card: { boxShadow: floatingShadow },
}));
