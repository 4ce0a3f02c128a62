import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { fitInRect } from "@sheaf/common/geometry/fitInRect";
import type { Size } from "@sheaf/common/geometry/types";
import type { InputFile } from "@sheaf/common/model/files";
import type { ListedPage } from "@sheaf/common/tools/assembly/pageTools";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { Icon } from "../../../common/components/Icon";
import { LocalImage } from "../../../common/previews/LocalImage";
import { usePageThumbnail } from "../../../common/previews/PageThumbnail";

interface PagePictureProps {
  file: InputFile;
  page: ListedPage;
  /** Before the rotation that `page` adds. */
  pageSize: Size;
  /** The box that the picture is fitted into. */
  bounds: Size;
  /** Drawn over the page. */
  children: ReactNode;
}

/** A page as the output will have it. Rotating turns the cached image, so it needs no new render. */
export function PagePicture({
  file,
  page: { page, isBlank, degrees },
  pageSize,
  bounds,
  children,
}: PagePictureProps): ReactElement {
  const styles = useStyles();
  const { image, error } = usePageThumbnail(
    file,
    isBlank ? null : page - 1,
    bounds.width,
  );
  const turnSize = ({ width, height }: Size): Size =>
    degrees % 180 === 0 ? { width, height } : { width: height, height: width };
  const { w: width, h: height } = fitInRect(
    turnSize(pageSize),
    toOriginRect(bounds),
  );
  const isLoading = !image && !error && !isBlank;
  return (
    <View aria-busy={isLoading}>
      <View
        style={[styles.paper, isLoading && styles.loading, { width, height }]}
      >
        {image && (
          <LocalImage
            uri={image.uri}
            style={[
              turnSize({ width, height }),
              { transform: [{ rotate: `${degrees}deg` }] },
            ]}
          />
        )}
        {error && (
          <Icon name="file-alert-outline" size={36} color="primaryOnPaper" />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  paper: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.small,
    backgroundColor: colors.paper,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  loading: { opacity: 0.45 },
}));
