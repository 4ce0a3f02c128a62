import type { Size } from "@sheaf/common/geometry/types";
import type { ResizeImageOptions } from "@sheaf/common/tools/images/scalingTools";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CONTROL_HEIGHT } from "../../../app/theme/tokens";
import { IconButton } from "../../../common/components/IconButton";
import { NumberField } from "../../../common/components/NumberField";
import type { ToolForm } from "../../tools/hooks/useToolForm";

const SIDES = ["width", "height"] as const;

interface PixelFieldsProps {
  form: ToolForm;
  /** Undefined while an option is invalid. */
  outputSize: Size | undefined;
}

/** Width and height. While they are locked, the one that was not typed follows the picture. */
export function PixelFields({
  form,
  outputSize,
}: PixelFieldsProps): ReactElement {
  const { t } = useTranslation();
  const options = form.values as ResizeImageOptions;
  const isLocked = options.keepsAspectRatio;

  const [widthField, heightField] = SIDES.map((side) => (
    <View key={side} style={styles.field}>
      <NumberField
        isInteger
        label={t(`images.resize.${side}`)}
        value={options[side] ?? outputSize?.[side] ?? NaN}
        onChange={(length) =>
          form.setValues({
            ...(isLocked && { width: null, height: null }),
            [side]: length,
          })
        }
      />
    </View>
  ));

  return (
    <View style={styles.row}>
      {widthField}
      <View style={styles.lock}>
        <IconButton
          icon={isLocked ? "link-variant" : "link-variant-off"}
          size={22}
          label={t("images.resize.keepProportions")}
          isChecked={isLocked}
          onPress={() =>
            form.setValues({
              keepsAspectRatio: !isLocked,
              ...(isLocked ? outputSize : { height: null }),
            })
          }
        />
      </View>
      {heightField}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: 8 },
  field: { flex: 1 },
  lock: { height: CONTROL_HEIGHT, justifyContent: "center" },
});
