import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useSnackbarStore } from "./snackbarStore";

/** Keeps snackbars `bottomOffset` points above the screen's bottom edge while it is focused. */
export function useSnackbarOffset(bottomOffset: number): void {
  useFocusEffect(
    useCallback(
      () => useSnackbarStore.setState({ bottomOffset }),
      [bottomOffset],
    ),
  );
}
