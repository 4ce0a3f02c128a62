import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../../app/theme/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface HeaderProps {
  title?: string;
  /** `close` shows a cross, for a workspace that the user leaves. */
  leadingAction?: "back" | "close";
  /** Defaults to going back. */
  onLeadingPress?(): void;
  /** Uses the surface colour, to stand out from a canvas. */
  isRaised?: boolean;
  /** The trailing actions. */
  children?: ReactNode;
}

/** The bar at the top of a stack screen, below the status bar. */
export function Header({
  title,
  leadingAction = "back",
  onLeadingPress,
  isRaised,
  children,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        isRaised && styles.raised,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.bar}>
        <IconButton
          icon={leadingAction === "back" ? "arrow-left" : "close"}
          label={t(`common.${leadingAction}`)}
          onPress={onLeadingPress ?? navigation.goBack}
        />
        <View style={styles.title}>
          {title ? (
            <AppText role="heading" variant="section" numberOfLines={1}>
              {title}
            </AppText>
          ) : null}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  raised: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bar: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 6,
    paddingRight: 8,
  },
  title: { flex: 1, paddingHorizontal: 4 },
}));
