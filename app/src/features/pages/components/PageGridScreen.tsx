import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../../../app/theme/theme";
import { CONTENT_COLUMN } from "../../../app/theme/tokens";
import { Header } from "../../../common/components/Header";
import { useSnackbarOffset } from "../../../common/snackbar/useSnackbarOffset";
import { PageGrid, type PageGridProps } from "./PageGrid";

interface PageGridScreenProps extends PageGridProps {
  /** Shown while nothing is selected. */
  title: string;
  headerActions: ReactNode;
  /** Defaults to going back. */
  onClose?(): void;
  /** The bar under the grid. */
  children: ReactNode;
}

export function PageGridScreen({
  title,
  headerActions,
  onClose,
  children,
  ...gridProps
}: PageGridScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  useSnackbarOffset(barHeight);
  const count = gridProps.list.selectedKeys.size;
  return (
    <View style={styles.screen}>
      <Header
        isRaised
        leadingAction="close"
        onLeadingPress={onClose}
        title={count > 0 ? t("pages.selectedCount", { count }) : title}
      >
        {headerActions}
      </Header>
      <PageGrid {...gridProps} />
      <View
        onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
        style={[styles.bar, { paddingBottom: bottom }]}
      >
        <View style={styles.barContent}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  bar: { backgroundColor: colors.surface },
  barContent: { ...CONTENT_COLUMN, paddingBottom: 10 },
}));
