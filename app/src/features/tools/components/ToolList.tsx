import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import type { ReactElement } from "react";
import { ListCard } from "../../../common/components/Card";
import { ListRow } from "../../../common/components/ListRow";
import { useToolStrings } from "../hooks/useToolStrings";
import { ToolBadge } from "./ToolBadge";

interface ToolListProps {
  tools: readonly ToolDefinition[];
  onSelect(tool: ToolDefinition): void;
}

export function ToolList({ tools, onSelect }: ToolListProps): ReactElement {
  const getStrings = useToolStrings();
  return (
    <ListCard>
      {tools.map((tool) => (
        <ListRow
          key={tool.id}
          hasChevron
          title={getStrings(tool.id).name}
          description={getStrings(tool.id).hint}
          leading={<ToolBadge tool={tool} />}
          onPress={() => onSelect(tool)}
        />
      ))}
    </ListCard>
  );
}
