import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII, SECTION_GAP } from "../../../app/theme/tokens";
import { Icon } from "../../../common/components/Icon";
import { InputThumbnail } from "../../../common/previews/InputThumbnail";
import { Thumbnail } from "../../../common/previews/Thumbnail";
import type { ToolViewProps } from "../ToolView";
import type { Size } from "@sheaf/common/geometry/types";

const PANEL_PADDING = 20;
const MIN_PAGE_HEIGHT = 120;
const MAX_FORMAT_WIDTH = 180;
/** The fraction of the panel's width that each format of a conversion takes. */
const FORMAT_WIDTH_FRACTION = 0.36;

type InputPreviewProps = Pick<ToolViewProps, "tool" | "file">;

function PreviewContent({
  tool,
  file,
  bounds,
}: InputPreviewProps & { bounds: Size }): ReactElement {
  const styles = useStyles();
  if (file.pageCount)
    return (
      <InputThumbnail file={file} size={bounds} frameStyle={styles.page} />
    );

  const width = Math.min(
    bounds.width * FORMAT_WIDTH_FRACTION,
    MAX_FORMAT_WIDTH,
  );
  const layout = { size: { ...bounds, width }, frameStyle: styles.page };
  return (
    <>
      <InputThumbnail file={file} {...layout} />
      <Icon name="arrow-right" color="textSecondary" />
      <Thumbnail mimeType={tool.outputType} {...layout} />
    </>
  );
}

/** Fills the height that a tool's options leave, if enough: the first page, or the two formats of a conversion. */
export function InputPreview(props: InputPreviewProps): ReactElement {
  const styles = useStyles();
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setBounds({
          width: layout.width - 2 * PANEL_PADDING,
          height: layout.height - SECTION_GAP - 2 * PANEL_PADDING,
        })
      }
    >
      {bounds.height >= MIN_PAGE_HEIGHT && (
        <View style={[StyleSheet.absoluteFill, styles.panel]}>
          <PreviewContent {...props} bounds={bounds} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  // The area includes the gap above it, so that an empty one adds no height.
  area: { flexGrow: 1, marginTop: -SECTION_GAP },
  panel: {
    top: SECTION_GAP,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 16,
    borderRadius: RADII.card,
    backgroundColor: colors.canvas,
  },
  page: { boxShadow: floatingShadow },
}));
