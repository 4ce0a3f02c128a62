import type { ReactElement } from "react";
import type { ChoiceGroupProps } from "./Choice";
import { RadioList } from "./RadioList";
import { Sheet, type SheetControls } from "./Sheet";

interface ChoiceSheetProps<Value>
  extends ChoiceGroupProps<Value>, SheetControls {
  hint?: string;
}

/** A sheet of radio buttons that closes once one is chosen. */
export function ChoiceSheet<Value>({
  hint,
  isVisible,
  onClose,
  onChange,
  ...listProps
}: ChoiceSheetProps<Value>): ReactElement {
  function selectValue(selected: Value): void {
    onClose();
    onChange(selected);
  }

  return (
    <Sheet
      title={listProps.label}
      subtitle={hint}
      isVisible={isVisible}
      onClose={onClose}
    >
      <RadioList {...listProps} onChange={selectValue} />
    </Sheet>
  );
}
