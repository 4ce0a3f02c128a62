import { getSignatureShape } from "@sheaf/common/signatures/getSignatureShape";
import { repeatSignature } from "@sheaf/common/signatures/repeatSignature";
import { memo, type ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";
import type { PageLayer } from "../../../common/pageCanvas/pageLayers";
import { LayerSvg } from "../../editor/objects/LayerSvg";
import { ShapeGraphic } from "../../editor/objects/ShapeGraphic";
import { useEditor, useEditorState } from "../../editor/state/Editor";

/** Draws on one page the initials that were placed on another and repeat on every page. */
export const RepeatedSignatures = memo(function RepeatedSignatures({
  layer,
}: {
  layer: PageLayer;
}): ReactElement | null {
  const { pageIndex } = layer;
  const { canvas } = useEditor();
  const signatures = useEditorState(
    useShallow(({ history }) =>
      history.objects
        .filter((object) => object.type === "signature")
        .filter(
          ({ page, payload }) =>
            payload.repeatsOnEveryPage && page !== pageIndex + 1,
        ),
    ),
  );
  if (signatures.length === 0) return null;
  return (
    <LayerSvg layer={layer}>
      {signatures.map((signature) => {
        const copy = repeatSignature(signature, pageIndex, (index) =>
          canvas.getPageSize(index),
        );
        return <ShapeGraphic key={signature.id} {...getSignatureShape(copy)} />;
      })}
    </LayerSvg>
  );
});
