import type { Size } from "@sheaf/common/geometry/types";
import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { createStylesHook } from "../../app/theme/theme";
import { Icon } from "../components/Icon";
import { LocalImage } from "./LocalImage";

interface ThumbnailImageProps {
  uri: string;
  mimeType?: string;
  iconSize?: number;
  onLoad?(size: Size): void;
}

/** Covers its parent with a picture, or with an icon if the picture is damaged. */
export function ThumbnailImage({
  uri,
  mimeType,
  iconSize,
  onLoad,
}: ThumbnailImageProps): ReactElement {
  const styles = useStyles();
  const [fallbackUri, setFallbackUri] = useState<string>();

  function handleLoad(size: Size): void {
    // A truncated JPEG can load without an error and paint nothing. An intact one is opaque, so it hides the icon.
    if (mimeType === MIME_TYPES.jpg) setFallbackUri(uri);
    onLoad?.(size);
  }

  return (
    <>
      {fallbackUri === uri && (
        <View style={[StyleSheet.absoluteFill, styles.fallback]}>
          <Icon name="image-broken-variant" size={iconSize} color="primary" />
        </View>
      )}
      <LocalImage
        uri={uri}
        recyclingKey={uri}
        contentFit="cover"
        // Otherwise iOS decodes a photo at full size before it scales it down.
        enforceEarlyResizing
        onLoad={({ source }) => handleLoad(source)}
        onError={() => setFallbackUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fallback: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.tint,
  },
}));
