import type { ImageEncoding } from "@sheaf/common/images/imageTypes";
import { findFileExtension } from "@sheaf/common/mimeTypes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { CONTROL_HEIGHT, RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Icon } from "../../../common/components/Icon";
import { PrivacyNote } from "../../../common/components/PrivacyNote";
import { getFileTypeLabel } from "../../../common/previews/fileTypes";
import type { ToolViewProps } from "../../tools/ToolView";
import { usePicture } from "../hooks/usePicture";
import { PictureView } from "../stage/PictureView";
import { ImageScreen } from "./ImageScreen";

function FormatBadge({
  mimeType,
  isOutput,
}: {
  mimeType: string;
  isOutput?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isOutput && styles.outputBadge]}>
      <AppText variant="section" color={isOutput ? "primary" : "textSecondary"}>
        {getFileTypeLabel(mimeType)}
      </AppText>
    </View>
  );
}

/** Serves Image to JPG, PNG and WEBP. */
export function ConvertScreen(props: ToolViewProps): ReactElement {
  const { outputType } = props.tool;
  const { t } = useTranslation();
  const styles = useStyles();
  const picture = usePicture(props);
  const format = findFileExtension(outputType) as ImageEncoding["format"];
  const hasTransparency = picture.original?.hasTransparency ?? false;
  const losesTransparency = hasTransparency && format === "jpg";
  return (
    <ImageScreen
      {...props}
      showsFullName
      picture={picture}
      handlesAnimation={picture.file.mimeType === outputType}
      renderStage={({ original, rect }) => (
        <PictureView
          uri={original.uri}
          rect={rect}
          showsTransparency={hasTransparency && !losesTransparency}
        />
      )}
    >
      <View style={styles.formats}>
        <FormatBadge mimeType={picture.file.mimeType} />
        <Icon name="arrow-right" color="textSecondary" />
        <FormatBadge isOutput mimeType={outputType} />
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {t(`images.convert.${losesTransparency ? "whiteBackground" : format}`)}
      </AppText>
      <PrivacyNote fileCount={props.selection.inputs.length} />
    </ImageScreen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  formats: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 14,
  },
  badge: {
    minWidth: 96,
    minHeight: CONTROL_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.card,
    backgroundColor: colors.canvas,
  },
  outputBadge: { backgroundColor: colors.primaryContainer },
}));
