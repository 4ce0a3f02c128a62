import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { useServices } from "../../app/ServicesContext";

/** Shows a file of the sandbox. It skips the disk cache, which would outlive the file. */
export function LocalImage({
  uri,
  ...imageProps
}: ImageProps & { uri: string }): ReactElement {
  const { files } = useServices();
  return (
    <Image
      aria-hidden={!imageProps.accessibilityLabel}
      source={{ uri: files.getImageUri(uri) }}
      cachePolicy="none"
      contentFit="contain"
      {...imageProps}
    />
  );
}
