import type { Rect } from "@sheaf/common/geometry/types";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { AppText } from "../../../common/components/AppText";
import { LocalImage } from "../../../common/previews/LocalImage";

const DIAMETER = 72;

/** The circle as a profile picture shows it. `box` is in fractions of the picture. */
export function CircleSample({
  uri,
  box,
}: {
  uri?: string;
  box: Rect;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, height] = [DIAMETER / box.w, DIAMETER / box.h];
  return (
    <View style={styles.row}>
      <View style={styles.circle}>
        {uri && (
          <LocalImage
            uri={uri}
            contentFit="fill"
            style={{
              width,
              height,
              left: -box.x * width,
              top: -box.y * height,
            }}
          />
        )}
      </View>
      <AppText color="textSecondary" style={styles.note}>
        {t("images.crop.circleNote")}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 16 },
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    overflow: "hidden",
    borderRadius: DIAMETER / 2,
    backgroundColor: colors.canvas,
  },
  note: { flex: 1 },
}));
