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
import { abbreviateFileName } from "../../../common/formatting/abbreviateFileName";
import { useFormatters } from "../../../common/formatting/useFormatters";
import { useIsWideScreen } from "../../../common/hooks/useIsWideScreen";
import { OutputThumbnail } from "../../files/components/OutputThumbnail";

const MAX_THUMBNAIL_HEIGHT = 340;
const MAX_NAME_LENGTH = 56;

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
  // The no-break space keeps the pencil on the last line of the name.
  const nameText = `${abbreviateFileName(output.name, MAX_NAME_LENGTH)}\u00a0`;
  const heightFraction = useIsWideScreen() ? 0.3 : 0.24;
  const height = Math.min(
    useWindowDimensions().height * heightFraction,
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
        style={styles.name}
      >
        <AppText variant="section" align="center">
          {nameText}
          <Icon name="pencil-outline" size={18} color="textSecondary" />
        </AppText>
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
  name: {
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    marginTop: 12,
    paddingVertical: 8,
    justifyContent: "center",
  },
  caption: { marginTop: -6 },
}));
