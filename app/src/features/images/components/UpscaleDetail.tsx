import type { InputFile } from "@sheaf/common/model/files";
import { previewUpscaleQuery } from "@sheaf/common/queries/imageToolQueries";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { Icon } from "../../../common/components/Icon";
import { Skeleton } from "../../../common/components/Skeleton";
import { LocalImage } from "../../../common/previews/LocalImage";
import { usePreviewImage } from "../../../common/previews/usePreviewImage";
import { PictureLabel } from "../stage/PictureLabel";

interface UpscaleDetailProps {
  file: InputFile;
  /** 1 shows the original pixels. */
  factor: number;
  label: string;
}

/** A close-up of the centre of the picture. */
export function UpscaleDetail({
  file,
  factor,
  label,
}: UpscaleDetailProps): ReactElement {
  const styles = useStyles();
  const { image, error } = usePreviewImage(previewUpscaleQuery, file, {
    factor,
  });
  return (
    <View aria-hidden style={styles.detail}>
      {image && (
        <LocalImage
          uri={image.uri}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!image && !error && <Skeleton style={StyleSheet.absoluteFill} />}
      {error && <Icon name="image-broken-variant" color="textSecondary" />}
      <PictureLabel text={label} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  detail: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    // Keeps the icon clear of the label.
    paddingTop: 20,
    aspectRatio: 5 / 3,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.canvas,
  },
}));
