import { createQrMatrix, getQrPath } from "@sheaf/common/qr/qrCode";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { Card } from "../../../common/components/Card";
import { Icon } from "../../../common/components/Icon";

const WINDOW_HEIGHT_FRACTION = 0.26;
const MAX_PREVIEW_SIZE = 320;

/** `text` is null while there is nothing to encode. */
export function QrPreview({
  text,
  color,
}: {
  text: string | null;
  color: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = Math.min(
    useWindowDimensions().height * WINDOW_HEIGHT_FRACTION,
    MAX_PREVIEW_SIZE,
  );
  const matrix = useMemo(
    () => (text === null ? null : createQrMatrix(text)),
    [text],
  );
  return (
    <Card style={styles.card}>
      {matrix ? (
        <View
          role="img"
          aria-label={t("utilities.qr.preview")}
          style={styles.paper}
        >
          <Svg
            width={size}
            height={size}
            viewBox={`0 0 ${matrix.length} ${matrix.length}`}
          >
            <Path d={getQrPath(matrix)} fill={color} />
          </Svg>
        </View>
      ) : (
        <View style={[styles.placeholder, { height: size }]}>
          <Icon name="qrcode" size={size * 0.8} color="border" />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { alignItems: "center", padding: 12 },
  paper: { borderRadius: RADII.badge, backgroundColor: colors.paper },
  placeholder: { justifyContent: "center" },
}));
