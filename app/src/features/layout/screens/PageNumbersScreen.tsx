import { EDGE_POSITIONS } from "@sheaf/common/layout/positions";
import { fillTemplate } from "@sheaf/common/layout/templates";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "../../../common/components/ChipGroup";
import { Section } from "../../../common/components/Section";
import { OptionFields } from "../../tools/components/OptionFields";
import type { ToolViewProps } from "../../tools/ToolView";
import { PositionPicker } from "../components/PositionPicker";
import { TemplateField } from "../components/TemplateField";
import { LayoutScreen } from "./LayoutScreen";

export function PageNumbersScreen(props: ToolViewProps): ReactElement {
  const { tool, file, form, selection } = props;
  const { t } = useTranslation();
  const [isCustom, setIsCustom] = useState(false);
  const presets = Object.values(
    t("layout.numberFormats", { returnObjects: true }),
  ).map((template) => ({
    value: template,
    label: fillTemplate(template, { page: "1", total: String(file.pageCount) }),
  }));

  function selectFormat(template: string | null): void {
    setIsCustom(template === null);
    if (template !== null) form.setValues({ template });
  }

  return (
    <LayoutScreen {...props}>
      <PositionPicker
        positions={EDGE_POSITIONS}
        value={form.values.position}
        onChange={(position) => form.setValues({ position })}
      />
      <Section isMinor title={t("layout.format")}>
        <ChipGroup
          isScrollable
          label={t("layout.format")}
          choices={[
            ...presets,
            { value: null, label: t("layout.customFormat") },
          ]}
          value={isCustom ? null : String(form.values.template)}
          onChange={selectFormat}
        />
      </Section>
      {isCustom && (
        <TemplateField
          form={form}
          optionName="template"
          label={t("layout.yourFormat")}
          tokenNames={["page", "total"]}
        />
      )}
      <OptionFields tool={tool} form={form} inputs={selection.inputs} />
    </LayoutScreen>
  );
}
