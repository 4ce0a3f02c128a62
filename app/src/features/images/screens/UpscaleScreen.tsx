import {
  findEnlargementIssue,
  MAX_ENLARGED_MEGAPIXELS,
  scalePixelSize,
  UPSCALE_FACTORS,
} from "@sheaf/common/tools/images/scalingTools";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FieldMessage } from "../../../common/components/FieldMessage";
import { SegmentedControl } from "../../../common/components/SegmentedControl";
import type { ToolViewProps } from "../../tools/ToolView";
import { UpscaleDetail } from "../components/UpscaleDetail";
import { usePicture } from "../hooks/usePicture";
import { ImageScreen } from "./ImageScreen";

export function UpscaleScreen(props: ToolViewProps): ReactElement {
  const { file, form } = props;
  const factor = Number(form.values.factor);
  const { t } = useTranslation();
  const picture = usePicture(props);
  const sourceSize = picture.original?.sourceSize;

  function getDisabledReason(candidate: number): string | undefined {
    if (!sourceSize) return undefined;
    const size = scalePixelSize(sourceSize, candidate);
    if (!findEnlargementIssue(sourceSize, size)) return undefined;
    const megapixels = Math.ceil((size.width * size.height) / 1e6);
    return t("images.upscale.tooLarge", {
      factor: candidate,
      megapixels,
      maximum: MAX_ENLARGED_MEGAPIXELS,
    });
  }
  const error = getDisabledReason(factor);

  return (
    <ImageScreen
      {...props}
      picture={picture}
      canSave={!error}
      outputSize={sourceSize && scalePixelSize(sourceSize, error ? 1 : factor)}
    >
      {!error && !picture.error && (
        <View style={styles.details}>
          <UpscaleDetail
            file={file}
            factor={1}
            label={t("images.upscale.before")}
          />
          <UpscaleDetail
            file={file}
            factor={factor}
            label={t("images.upscale.after")}
          />
        </View>
      )}
      <SegmentedControl<number>
        label={t("images.upscale.factor")}
        choices={UPSCALE_FACTORS.map((value) => ({
          value,
          label: t("images.upscale.times", { factor: value }),
          isDisabled: getDisabledReason(value) !== undefined,
        }))}
        value={factor}
        onChange={(value) => form.setValues({ factor: value })}
      />
      <FieldMessage
        error={error}
        hint={
          UPSCALE_FACTORS.map(getDisabledReason).find(Boolean) ??
          t("images.upscale.note")
        }
      />
    </ImageScreen>
  );
}

const styles = StyleSheet.create({ details: { flexDirection: "row", gap: 8 } });
