import type { ReactElement } from "react";
import type { ButtonAction } from "./Button";
import { ListCard } from "./Card";
import { ListRow } from "./ListRow";
import { Sheet, type SheetControls } from "./Sheet";

export interface SheetAction extends ButtonAction {
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetControls {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
}

/** A menu that closes when one of its actions is chosen. */
export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            iconColor={isDestructive ? "error" : "primary"}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
