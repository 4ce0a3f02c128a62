import { fitInRect } from "@sheaf/common/geometry/fitInRect";
import type { Size } from "@sheaf/common/geometry/types";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getRectStyle } from "../../../common/pageCanvas/placementStyles";
import type { WithUri } from "../../../common/previews/useLivePreview";
import { PictureLabel } from "./PictureLabel";
import { PictureView } from "./PictureView";
import type { Stage } from "./Stage";

export interface EditedPictureProps {
  stage: Stage;
  /** Defaults to the original. */
  edited?: WithUri<Size>;
  /** Drawn instead of `edited`. */
  children?: ReactNode;
  showsOriginal: boolean;
}

/** Both pictures stay mounted, so that switching between them loads nothing. */
export function EditedPicture({
  stage: { original, bounds, rect },
  edited = original,
  children,
  showsOriginal,
}: EditedPictureProps): ReactElement {
  const { t } = useTranslation();
  const { hasTransparency } = original;
  return (
    <>
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, !showsOriginal && styles.hidden]}
      >
        <PictureView
          uri={original.uri}
          rect={rect}
          showsTransparency={hasTransparency}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, showsOriginal && styles.hidden]}>
        {children ?? (
          <PictureView
            uri={edited.uri}
            rect={fitInRect(edited, bounds)}
            showsTransparency={hasTransparency}
          />
        )}
      </View>
      {showsOriginal && (
        <View style={getRectStyle(rect)}>
          <PictureLabel text={t("images.original")} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
