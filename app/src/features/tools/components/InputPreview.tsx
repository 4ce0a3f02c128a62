import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { Icon } from "../../../common/components/Icon";
import { InputThumbnail } from "../../../common/previews/InputThumbnail";
import { Thumbnail } from "../../../common/previews/Thumbnail";
import type { ToolViewProps } from "../ToolView";
import type { Size } from "@sheaf/common/geometry/types";

const PAGE_MARGIN = 20;
const FORMAT_SIZE: Size = { width: 91, height: 117 };

/** Fills the screen of a tool without options: the first page, or the two formats of a conversion. */
export function InputPreview({
  tool,
  file,
}: Pick<ToolViewProps, "tool" | "file">): ReactElement {
  const styles = useStyles();
  const [pageBounds, setPageBounds] = useState<Size>();
  return (
    <View
      style={styles.panel}
      onLayout={({ nativeEvent: { layout } }) =>
        setPageBounds({
          width: layout.width - 2 * PAGE_MARGIN,
          height: layout.height - 2 * PAGE_MARGIN,
        })
      }
    >
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {file.pageCount ? (
          pageBounds && (
            <InputThumbnail
              file={file}
              size={pageBounds}
              frameStyle={styles.page}
            />
          )
        ) : (
          <>
            <InputThumbnail
              file={file}
              size={FORMAT_SIZE}
              frameStyle={styles.page}
            />
            <Icon name="arrow-right" color="textSecondary" />
            <Thumbnail
              mimeType={tool.outputType}
              size={FORMAT_SIZE}
              frameStyle={styles.page}
            />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  panel: {
    flexGrow: 1,
    minHeight: 180,
    borderRadius: RADII.card,
    backgroundColor: colors.canvas,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 16,
  },
  page: { boxShadow: floatingShadow },
}));
