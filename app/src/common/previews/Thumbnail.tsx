import type { Size } from "@sheaf/common/geometry/types";
import { useState, type ReactElement, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { createStylesHook } from "../../app/theme/theme";
import { RADII } from "../../app/theme/tokens";
import { Icon, type IconName } from "../components/Icon";
import { FileGraphic } from "./FileGraphic";
import { Checkerboard } from "./Checkerboard";
import { ThumbnailImage } from "./ThumbnailImage";

export const LIST_THUMBNAIL_SIZE: Size = { width: 42, height: 54 };

export interface ThumbnailLayout {
  /** The box that the picture is fitted into. */
  size: Size;
  /** Styles the picture's frame, as for a selection outline. */
  frameStyle?: StyleProp<ViewStyle>;
  /** Overlaps the frame's bottom-right corner. */
  badge?: ReactNode;
  /** Otherwise transparent pixels show as white. */
  showsTransparency?: boolean;
}

interface ThumbnailProps extends ThumbnailLayout {
  /** With no `image`, `mimeType` or `icon`, the thumbnail is a loading placeholder. */
  image?: { uri: string } & Partial<Size>;
  /** The file's format, which is shown when there is no `image`. */
  mimeType?: string;
  /** Shows why there is no `image`, such as a lock. */
  icon?: IconName;
}

/** A page or photo in a frame of its own aspect ratio, or else its format or an icon. */
export function Thumbnail({
  image,
  mimeType,
  icon,
  size,
  frameStyle,
  badge,
  showsTransparency,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const [decoded, setDecoded] = useState({ uri: "", ...LIST_THUMBNAIL_SIZE });
  const { width, height } = image
    ? { ...decoded, ...image }
    : LIST_THUMBNAIL_SIZE;
  const scale = Math.min(size.width / width, size.height / height);
  const iconSize = Math.min(width * scale * 0.55, 56);
  return (
    <View
      aria-hidden
      aria-busy={!image && !mimeType && !icon}
      style={[styles.centered, size]}
    >
      <View>
        <View
          style={[
            styles.centered,
            styles.frame,
            icon && styles.iconFrame,
            Boolean(image ?? mimeType) && styles.paper,
            { width: width * scale, height: height * scale },
            frameStyle,
          ]}
        >
          {showsTransparency && (
            <Checkerboard w={width * scale} h={height * scale} />
          )}
          {image && (
            <ThumbnailImage
              uri={image.uri}
              mimeType={mimeType}
              iconSize={iconSize}
              // A resized frame loads the picture again, with a differently rounded size.
              onLoad={
                image.width || image.uri === decoded.uri
                  ? undefined
                  : (decodedSize) =>
                      setDecoded({ ...decodedSize, uri: image.uri })
              }
            />
          )}
          {mimeType && !image ? <FileGraphic mimeType={mimeType} /> : null}
          {icon && !image && (
            <Icon name={icon} size={iconSize} color="primary" />
          )}
        </View>
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  centered: { alignItems: "center", justifyContent: "center" },
  frame: {
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADII.small,
    borderColor: colors.border,
    backgroundColor: colors.border,
  },
  badge: { position: "absolute", right: -22, bottom: -14 },
  iconFrame: { backgroundColor: colors.tint },
  paper: { backgroundColor: colors.paper },
}));
