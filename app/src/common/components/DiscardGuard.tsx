import {
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useAppNavigation } from "../../app/navigation/routes";
import { Dialog } from "./Dialog";

interface DiscardGuardProps {
  isActive: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onDiscard?(): void;
}

/** Asks before the user leaves a screen whose work exists nowhere else. */
export function DiscardGuard({
  isActive,
  title,
  message,
  confirmLabel,
  onDiscard,
}: DiscardGuardProps): ReactElement | null {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <Dialog
      title={title}
      message={message}
      confirmButton={{
        variant: "destructive",
        label: confirmLabel,
        onPress() {
          onDiscard?.();
          navigation.dispatch(blockedAction);
        },
      }}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
