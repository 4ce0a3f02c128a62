import {
  rememberStyle,
  useToolStylesStore,
  type StyledType,
} from "../state/toolStyles";
import type { StyleControlsProps } from "./StyleControlsProps";

/** Returns the props with which a tool's controls edit its remembered style. */
export function useToolStyle<Type extends StyledType>(
  type: Type,
): StyleControlsProps<Type> {
  return {
    value: useToolStylesStore((styles) => styles[type]),
    onChange: (changes) => rememberStyle(type, changes),
  };
}
