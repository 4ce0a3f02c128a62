import type { EditOpOf } from "@sheaf/common/editor/EditOp";
import { getRectCenter } from "@sheaf/common/geometry/rects";
import { renderImageQuery } from "@sheaf/common/queries/imageQueries";
import type { ReactElement } from "react";
import { G, Image, Rect } from "react-native-svg";
import { useServices } from "../../../app/ServicesContext";
import { useAppTheme } from "../../../app/theme/theme";
import { usePreviewImage } from "../../../common/previews/usePreviewImage";
import { useEditor } from "../state/Editor";

const PREVIEW_PARAMS = { maxSidePixels: 1600 };

export function ImageGraphic({
  object: { rect, payload },
}: {
  object: EditOpOf<"image">;
}): ReactElement {
  const { files } = useServices();
  const { colors } = useAppTheme();
  const picture = useEditor().draft.getPicture(payload.attachmentName);
  const { image } = usePreviewImage(renderImageQuery, picture, PREVIEW_PARAMS);
  const center = getRectCenter(rect);
  const bounds = { x: rect.x, y: rect.y, width: rect.w, height: rect.h };
  return (
    <G transform={`rotate(${payload.rotation} ${center.x} ${center.y})`}>
      {image ? (
        <Image
          {...bounds}
          href={{ uri: files.getImageUri(image.uri) }}
          opacity={payload.opacity}
          preserveAspectRatio="none"
        />
      ) : (
        <Rect {...bounds} fill={colors.shadow} />
      )}
    </G>
  );
}
