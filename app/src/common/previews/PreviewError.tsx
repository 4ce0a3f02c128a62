import type { ComponentProps, ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { CONTENT_COLUMN } from "../../app/theme/tokens";
import { ErrorNotice } from "../components/ErrorNotice";

/** Replaces a page or picture that could not be rendered. */
export function PreviewError(
  props: ComponentProps<typeof ErrorNotice>,
): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <ErrorNotice {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    justifyContent: "center",
    paddingTop: 10,
  },
});
