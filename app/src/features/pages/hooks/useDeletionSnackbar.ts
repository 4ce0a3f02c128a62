import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  expireSnackbar,
  showSnackbar,
} from "../../../common/snackbar/snackbarStore";
import type { PageList } from "./usePageList";

/** Offers Undo for as long as a deletion is the latest edit. */
export function useDeletionSnackbar({
  pages,
  previous,
  dispatch,
}: PageList): void {
  const { t } = useTranslation();
  useEffect(() => {
    const count = (previous?.pages.length ?? 0) - pages.length;
    if (count <= 0) return;
    showSnackbar({
      text: t("pages.deletedCount", { count }),
      action: {
        label: t("common.undo"),
        onPress: () => dispatch({ type: "undo" }),
      },
    });
    return expireSnackbar;
  }, [pages, previous, dispatch, t]);
}
