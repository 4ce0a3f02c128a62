import type { ReactElement } from "react";
import type { IconName } from "../../../common/components/Icon";
import { IconButton } from "../../../common/components/IconButton";

interface IconChoicesProps<Value extends string> {
  icons: Record<Value, IconName>;
  value: Value | null;
  getLabel(value: Value): string;
  onChange(value: Value): void;
}

export function IconChoices<Value extends string>({
  icons,
  value,
  getLabel,
  onChange,
}: IconChoicesProps<Value>): ReactElement {
  return (
    <>
      {(Object.keys(icons) as Value[]).map((choice) => (
        <IconButton
          key={choice}
          icon={icons[choice]}
          label={getLabel(choice)}
          isChecked={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </>
  );
}
