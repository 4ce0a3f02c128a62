import { STAMP_POSITIONS } from "@sheaf/common/layout/positions";
import type { OptionValues } from "@sheaf/common/model/job";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "../../../common/components/ChipGroup";
import { OptionFields } from "../../tools/components/OptionFields";
import type { ToolViewProps } from "../../tools/ToolView";
import { PositionPicker } from "../components/PositionPicker";
import { WatermarkImagePicker } from "../components/WatermarkImagePicker";
import { useWatermarkImage } from "../hooks/useWatermarkImage";
import { LayoutScreen } from "./LayoutScreen";

const CONTENT_FIELD_NAMES = ["kind", "text"];
/** Text runs diagonally and a logo stands upright, until the user sets an angle. */
const DEFAULT_ANGLES: OptionValues = { text: 45, image: 0 };

export function WatermarkScreen(props: ToolViewProps): ReactElement {
  const { tool, form, selection } = props;
  const { values, setValues } = form;
  const { t } = useTranslation();
  const images = useWatermarkImage(props);

  function setContent(changes: OptionValues): void {
    const keepsAngle =
      !changes.kind || values.angle !== DEFAULT_ANGLES[String(values.kind)];
    setValues(
      keepsAngle
        ? changes
        : { ...changes, angle: DEFAULT_ANGLES[String(changes.kind)] },
    );
  }

  return (
    <LayoutScreen {...props}>
      <OptionFields
        tool={tool}
        form={{ ...form, setValues: setContent }}
        inputs={selection.inputs}
        names={CONTENT_FIELD_NAMES}
      />
      {values.kind === "text" ? (
        <ChipGroup
          isScrollable
          label={t("layout.suggestions")}
          choices={Object.values(
            t("layout.watermarkTexts", { returnObjects: true }),
          ).map((text) => ({ value: text, label: text }))}
          value={values.text}
          onChange={(text) => setValues({ text })}
        />
      ) : (
        <WatermarkImagePicker images={images} />
      )}
      <OptionFields
        tool={tool}
        form={form}
        inputs={selection.inputs}
        names={tool.fields
          .map(({ name }) => name)
          .filter((name) => !CONTENT_FIELD_NAMES.includes(name))}
      />
      {values.arrangement === "single" && (
        <PositionPicker
          positions={STAMP_POSITIONS}
          value={values.position}
          onChange={(position) => setValues({ position })}
        />
      )}
    </LayoutScreen>
  );
}
