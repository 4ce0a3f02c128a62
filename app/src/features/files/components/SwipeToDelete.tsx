import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { createStylesHook } from "../../../app/theme/theme";
import { AppText } from "../../../common/components/AppText";
import { Icon } from "../../../common/components/Icon";
import { Touchable } from "../../../common/components/Touchable";

export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete(): void;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const renderDeleteButton = (): ReactElement => (
    <Touchable
      aria-hidden={!isOpen}
      disabled={!isOpen}
      onPress={onDelete}
      style={styles.button}
    >
      <Icon name="trash-can-outline" color="onError" />
      <AppText variant="label" color="onError">
        {t("common.delete")}
      </AppText>
    </Touchable>
  );
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  button: {
    width: 84,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.error,
  },
}));
