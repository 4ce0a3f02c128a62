import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { createStylesHook } from "../../../app/theme/theme";
import { SCREEN_MARGIN } from "../../../app/theme/tokens";
import { SearchField } from "../../../common/components/SearchField";
import type { ViewerProps } from "../services/Viewer";

export function SearchHeader({
  viewer: { search },
}: ViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const searchTerm = useStore(search.store, (state) => state.searchTerm);
  return (
    <View
      style={[
        styles.header,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t("viewer.search.field")}
          value={searchTerm}
          onChangeText={(text) => search.setSearchTerm(text)}
          onCancel={() => search.closeSearch()}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { backgroundColor: colors.surface },
  field: { paddingLeft: 12, paddingRight: SCREEN_MARGIN, paddingVertical: 6 },
}));
