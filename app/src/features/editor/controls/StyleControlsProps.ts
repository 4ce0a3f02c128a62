import type { StyledType, ToolStyles } from "../state/toolStyles";

export interface StyleControlsProps<Type extends StyledType> {
  value: ToolStyles[Type];
  /** Consecutive changes with one `mergeKey`, as from one drag of a slider, are one undo step. */
  onChange(changes: Partial<ToolStyles[Type]>, mergeKey?: string): void;
}
