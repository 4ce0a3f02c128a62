import {
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/navigation/routes";
import { Dialog } from "../../../common/components/Dialog";

/** Photos taken in the scanner exist nowhere else, so leaving asks first. */
export function DiscardGuard({
  hasUnsavedPages,
}: {
  hasUnsavedPages: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedPages, ({ data }) =>
    setBlockedAction(data.action),
  );
  if (!blockedAction) return null;
  return (
    <Dialog
      title={t("toPdf.scan.discardTitle")}
      message={t("toPdf.scan.discardMessage")}
      confirmButton={{
        variant: "destructive",
        label: t("toPdf.scan.discard"),
        onPress: () => navigation.dispatch(blockedAction),
      }}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
