import type { ReactElement } from "react";
import { SegmentedControl } from "../../../common/components/SegmentedControl";
import { useToolStrings } from "../../tools/hooks/useToolStrings";
import type { ToolViewProps } from "../../tools/ToolView";

/** The choices of the tool's field `name`, without the heading that the generic form gives them. */
export function PanelSegments({
  tool,
  form,
  name,
}: Pick<ToolViewProps, "tool" | "form"> & { name: string }): ReactElement {
  const strings = useToolStrings()(tool.id).fields?.[name];
  return (
    <SegmentedControl
      label={strings?.label ?? name}
      choices={Object.entries(strings?.choices ?? {}).map(([value, label]) => ({
        value,
        label,
      }))}
      value={form.values[name]}
      onChange={(value) => form.setValues({ [name]: value })}
    />
  );
}
