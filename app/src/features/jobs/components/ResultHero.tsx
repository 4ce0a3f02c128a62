import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { OutputFile } from "@sheaf/common/model/OutputFile";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { MIN_TOUCH_SIZE, RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Icon } from "../../../common/components/Icon";
import { Touchable } from "../../../common/components/Touchable";
import { useFormatters } from "../../../common/formatting/useFormatters";
import { OutputThumbnail } from "../../files/components/OutputThumbnail";

const MAX_THUMBNAIL_HEIGHT = 240;

export function SuccessBadge(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon name="check" size={22} color="background" />
    </View>
  );
}

/** A single output's preview, name and size. */
export function ResultHero({
  output,
  onRename,
}: {
  output: OutputFile;
  onRename(): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { describeFile } = useFormatters();
  const height = Math.min(
    useWindowDimensions().height * 0.24,
    MAX_THUMBNAIL_HEIGHT,
  );
  return (
    <View style={styles.hero}>
      <OutputThumbnail
        output={output}
        showsTransparency={
          output.mimeType === MIME_TYPES.png ||
          output.mimeType === MIME_TYPES.webp
        }
        size={{ width: height * 1.3, height }}
        frameStyle={styles.frame}
        badge={<SuccessBadge />}
      />
      <Touchable
        aria-label={t("files.renameFile", { fileName: output.name })}
        onPress={onRename}
        style={styles.nameRow}
      >
        <AppText
          variant="section"
          align="center"
          numberOfLines={3}
          style={styles.name}
        >
          {output.name}
        </AppText>
        <Icon name="pencil-outline" size={19} color="textSecondary" />
      </Touchable>
      <AppText variant="caption" color="textSecondary" style={styles.caption}>
        {describeFile(output)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  hero: { alignItems: "center", paddingTop: 8 },
  frame: { boxShadow: floatingShadow },
  badge: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 4,
    borderRadius: RADII.pill,
    borderColor: colors.background,
    backgroundColor: colors.success,
  },
  nameRow: {
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    marginTop: 12,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  name: { flexShrink: 1 },
  caption: { marginTop: -6 },
}));
