import {
  EDGE_POSITIONS,
  type EdgePosition,
} from "@sheaf/common/layout/positions";
import { fillTemplate, TOKEN_NAMES } from "@sheaf/common/layout/templates";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionFields } from "../../tools/components/OptionFields";
import type { ToolViewProps } from "../../tools/ToolView";
import { PositionPicker } from "../components/PositionPicker";
import { TemplateField } from "../components/TemplateField";
import { LayoutScreen } from "./LayoutScreen";

export function HeaderFooterScreen(props: ToolViewProps): ReactElement {
  const { tool, form, selection } = props;
  const { t } = useTranslation();
  const [editedPosition, setEditedPosition] = useState<EdgePosition>("topLeft");
  const tokenLabels = t("layout.tokens", { returnObjects: true });
  return (
    <LayoutScreen {...props}>
      <PositionPicker<EdgePosition>
        positions={EDGE_POSITIONS}
        value={editedPosition}
        getText={(position) =>
          fillTemplate(String(form.values[position]), tokenLabels).trim()
        }
        onChange={setEditedPosition}
      />
      <TemplateField
        key={editedPosition}
        form={form}
        optionName={editedPosition}
        label={t(`layout.positions.${editedPosition}`)}
        tokenNames={TOKEN_NAMES}
      />
      <OptionFields tool={tool} form={form} inputs={selection.inputs} />
    </LayoutScreen>
  );
}
