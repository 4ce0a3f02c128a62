import { fitInRect } from "@sheaf/common/geometry/fitInRect";
import { getPaperSize } from "@sheaf/common/geometry/paperSizes";
import { inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { InputFile } from "@sheaf/common/model/files";
import { renderImageQuery } from "@sheaf/common/queries/imageQueries";
import { detectCornersQuery } from "@sheaf/common/queries/scanQueries";
import { WHOLE_PHOTO, type Quadrilateral } from "@sheaf/common/toPdf/ScanPage";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDisabledSwipeBack } from "../../../common/hooks/useDisabledSwipeBack";
import { AppText } from "../../../common/components/AppText";
import { Button } from "../../../common/components/Button";
import { ErrorView } from "../../../common/components/ErrorView";
import { Header } from "../../../common/components/Header";
import { Screen } from "../../../common/components/Screen";
import { Skeleton } from "../../../common/components/Skeleton";
import { useBackButton } from "../../../common/hooks/useBackButton";
import { useEngineQuery } from "../../../common/hooks/useEngineQuery";
import { getRectStyle } from "../../../common/pageCanvas/placementStyles";
import { PreviewArea } from "../../../common/previews/PreviewArea";
import { usePreviewImage } from "../../../common/previews/usePreviewImage";
import { CornerCanvas } from "./CornerCanvas";

const PHOTO_PARAMS = { maxSidePixels: 1800 };
/** Keeps a handle at the photo's edge clear of the system's edge gestures. */
const PHOTO_MARGIN = 32;

interface CornerEditorProps {
  file: InputFile;
  /** Defaults to the detected corners. */
  initialCorners: Quadrilateral | undefined;
  onConfirm(corners: Quadrilateral | undefined): void;
  onClose(): void;
}

export function CornerEditor({
  file,
  initialCorners,
  onConfirm,
  onClose,
}: CornerEditorProps): ReactElement {
  const { t } = useTranslation();
  const { image, error, retry } = usePreviewImage(
    renderImageQuery,
    file,
    PHOTO_PARAMS,
  );
  const detection = useEngineQuery(detectCornersQuery, file, null);
  const [corners, setCorners] = useState(initialCorners);
  useBackButton(true, onClose);
  useDisabledSwipeBack();

  function confirmCorners(): void {
    onConfirm(corners);
    onClose();
  }

  function renderPhoto(bounds: Rect): ReactElement {
    if (error) return <ErrorView error={error} onRetry={retry} />;
    const frame = fitInRect(
      image ?? getPaperSize("a4"),
      inflateRect(bounds, -PHOTO_MARGIN),
    );
    if (!image || detection.isLoading)
      return <Skeleton style={getRectStyle(frame)} />;
    return (
      <CornerCanvas
        imageUri={image.uri}
        frame={frame}
        corners={corners ?? detection.data ?? WHOLE_PHOTO}
        onChange={setCorners}
      />
    );
  }

  const footer = (
    <>
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
        style={styles.hint}
      >
        {t(
          detection.data === null
            ? "toPdf.scan.noEdges"
            : "toPdf.scan.cornersHint",
        )}
      </AppText>
      <View style={styles.presets}>
        <Button
          isCompact
          variant="text"
          icon="auto-fix"
          label={t("toPdf.scan.detect")}
          isDisabled={!detection.data}
          onPress={() => setCorners(undefined)}
        />
        <Button
          isCompact
          variant="text"
          icon="arrow-expand-all"
          label={t("toPdf.scan.wholePhoto")}
          onPress={() => setCorners(WHOLE_PHOTO)}
        />
      </View>
      <Button label={t("common.done")} onPress={confirmCorners} />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t("toPdf.scan.adjustCorners")}
          onLeadingPress={onClose}
        />
      }
      footer={error ? undefined : footer}
    >
      <PreviewArea>{renderPhoto}</PreviewArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: 6 },
  presets: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
  },
});
