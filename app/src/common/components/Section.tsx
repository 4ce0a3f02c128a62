import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";

interface SectionProps {
  title: string;
  /** A small heading, as above a field or a group of settings. */
  isMinor?: boolean;
  children: ReactNode;
}

export function Section({
  title,
  isMinor,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant={isMinor ? "label" : "section"}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 8 } });
