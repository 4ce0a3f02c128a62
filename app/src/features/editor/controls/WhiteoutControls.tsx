import { WHITE } from "@sheaf/common/color/namedColors";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../common/components/Chip";
import { ChipRow, FloatingBar } from "./FloatingBar";
import type { StyleControlsProps } from "./StyleControlsProps";

export function WhiteoutControls({
  value,
  onChange,
}: StyleControlsProps<"whiteout">): ReactElement {
  const { t } = useTranslation();
  return (
    <FloatingBar>
      <ChipRow>
        <Chip
          icon="eyedropper-variant"
          label={t("editor.whiteout.matchPaper")}
          isSelected={value.color === null}
          onPress={() => onChange({ color: null })}
        />
        <Chip
          icon="square-outline"
          label={t("editor.whiteout.white")}
          isSelected={value.color !== null}
          onPress={() => onChange({ color: WHITE })}
        />
      </ChipRow>
    </FloatingBar>
  );
}
