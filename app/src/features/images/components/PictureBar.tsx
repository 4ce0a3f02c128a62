import type { Size } from "@sheaf/common/geometry/types";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CONTENT_COLUMN, CONTROL_HEIGHT } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Button, type ButtonAction } from "../../../common/components/Button";
import { FieldMessage } from "../../../common/components/FieldMessage";
import { FileNameCaption } from "../../../common/components/FileNameCaption";
import { IconButton } from "../../../common/components/IconButton";
import type { ToolViewProps } from "../../tools/ToolView";
import type { Picture } from "../hooks/usePicture";
import { formatDimensionChange } from "../model/formatDimensionChange";

export interface PictureBarProps extends Pick<
  ToolViewProps,
  "tool" | "selection"
> {
  picture: Picture;
  /** Defaults to the size of the original. */
  outputSize?: Size;
  /** Replaces the file's name. */
  hint?: string;
  /** Whether there are edits that another picture would lose. */
  hasChanges?: boolean;
  onReset?(): void;
}

/** The row under the stage: the picture's size, and the actions on the picture itself. */
export function PictureBar({
  tool,
  selection,
  picture: { file, original },
  outputSize,
  hint,
  hasChanges,
  onReset,
}: PictureBarProps): ReactElement {
  const { t } = useTranslation();
  const { inputs, list, pendingImport } = selection;
  const pickPhotos = (): void => selection.pickFiles("photos");

  function getAction(): ButtonAction | undefined {
    if (hasChanges)
      return onReset && { label: t("images.reset"), onPress: onReset };
    if (tool.maxInputs === 1)
      return { label: t("common.change"), onPress: pickPhotos };
    return inputs.length < tool.maxInputs
      ? { label: t("images.add"), onPress: pickPhotos }
      : undefined;
  }
  const action = getAction();

  return (
    <View style={styles.bar}>
      <View style={styles.labels}>
        {original && (
          <AppText variant="label" style={styles.digits}>
            {formatDimensionChange(
              original.sourceSize,
              outputSize ?? original.sourceSize,
            )}
          </AppText>
        )}
        {hint && original ? (
          <FieldMessage hint={hint} />
        ) : (
          <FileNameCaption name={file.name} />
        )}
      </View>
      {inputs.length > 1 && (
        <IconButton
          icon="trash-can-outline"
          size={22}
          color="textSecondary"
          label={t("images.removePhoto")}
          onPress={() => list.removeInput(file)}
        />
      )}
      {action && (
        <Button
          isCompact
          variant="text"
          isBusy={pendingImport !== null}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...CONTENT_COLUMN,
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 6,
    paddingBottom: 4,
  },
  labels: { flex: 1 },
  digits: { fontVariant: ["tabular-nums"] },
});
