import type { Rect } from "@sheaf/common/geometry/types";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { getRectStyle } from "../../../common/pageCanvas/placementStyles";
import { Checkerboard } from "../../../common/previews/Checkerboard";
import { LocalImage } from "../../../common/previews/LocalImage";

interface PictureViewProps {
  uri: string;
  rect: Rect;
  /** Otherwise transparent pixels show as white. */
  showsTransparency: boolean;
}

export function PictureView({
  uri,
  rect,
  showsTransparency,
}: PictureViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hasLoaded, setHasLoaded] = useState(false);
  return (
    <View
      testID="picture"
      style={[styles.picture, hasLoaded && styles.paper, getRectStyle(rect)]}
    >
      {showsTransparency && <Checkerboard w={rect.w} h={rect.h} />}
      <LocalImage
        accessible
        accessibilityLabel={t("images.preview")}
        uri={uri}
        contentFit="fill"
        allowDownscaling={false}
        onLoad={() => setHasLoaded(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  picture: { pointerEvents: "none" },
  paper: { backgroundColor: colors.paper },
}));
