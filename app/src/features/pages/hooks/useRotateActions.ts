import { useTranslation } from "react-i18next";
import type { ToolbarAction } from "../../../common/components/Toolbar";
import type { PageList } from "./usePageList";

export function useRotateActions({ dispatch }: PageList): ToolbarAction[] {
  const { t } = useTranslation();
  return [
    {
      icon: "rotate-left",
      label: t("pages.rotateLeft"),
      onPress: () => dispatch({ type: "rotate", degrees: -90 }),
    },
    {
      icon: "rotate-right",
      label: t("pages.rotateRight"),
      onPress: () => dispatch({ type: "rotate", degrees: 90 }),
    },
  ];
}
