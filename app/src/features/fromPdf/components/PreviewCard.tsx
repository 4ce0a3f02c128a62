import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../common/components/AppText";
import { ListCard } from "../../../common/components/Card";

interface PreviewCardProps {
  title: string;
  /** At the end of the title's row. */
  accessory: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
}

export function PreviewCard({
  title,
  accessory,
  children,
  footer,
}: PreviewCardProps): ReactElement {
  return (
    <ListCard>
      <View style={styles.heading}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <View style={styles.accessory}>{accessory}</View>
      </View>
      {children}
      {footer}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    paddingVertical: 8,
    paddingLeft: 16,
    paddingRight: 12,
  },
  accessory: { flex: 1, alignItems: "flex-end" },
});
