import { useIsFocused } from "@react-navigation/native";
import type { Size } from "@sheaf/common/geometry/types";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardStickyView,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useBackButton } from "../../../common/hooks/useBackButton";
import { PAGE_MARGIN } from "../../../common/pageCanvas/canvasLayout";
import { PageSizesLoader } from "../../../common/pageCanvas/PageSizesLoader";
import { useSnackbarOffset } from "../../../common/snackbar/useSnackbarOffset";
import type { ToolViewProps } from "../../tools/ToolView";
import { ActionBar } from "../components/ActionBar";
import { ListenBar } from "../components/ListenBar";
import { SearchBar } from "../components/SearchBar";
import { SearchHeader } from "../components/SearchHeader";
import { ViewerCanvas } from "../components/ViewerCanvas";
import { ViewerHeader } from "../components/ViewerHeader";
import { useViewer } from "../hooks/useViewer";

function ViewerWorkspace({
  pageSizes,
  ...props
}: ToolViewProps & { pageSizes: readonly Size[] }): ReactElement {
  const viewer = useViewer(props, pageSizes);
  const { search, player } = viewer;
  const isSearchOpen = useStore(search.store, ({ isOpen }) => isOpen);
  const hasText = useStore(search.store, (state) => state.hasText);
  const isPlayerOpen = useStore(
    player.store,
    ({ status }) => status !== "closed",
  );
  const [showsActions, setShowsActions] = useState(true);
  const [barHeight, setBarHeight] = useState(0);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const { bottom } = useSafeAreaInsets();

  useSnackbarOffset(bottom + barHeight);
  useBackButton(useIsFocused() && isSearchOpen, () => search.closeSearch());

  function renderBar(): ReactElement | null {
    if (isSearchOpen) return <SearchBar viewer={viewer} />;
    if (isPlayerOpen) return <ListenBar viewer={viewer} />;
    return showsActions ? <ActionBar viewer={viewer} /> : null;
  }

  return (
    <View style={styles.screen}>
      {isSearchOpen && hasText ? (
        <SearchHeader viewer={viewer} />
      ) : (
        <ViewerHeader viewer={viewer} />
      )}
      <ViewerCanvas
        viewer={viewer}
        bottomInset={Math.max(bottom, keyboardHeight) + barHeight}
        onBackgroundTap={() =>
          setShowsActions(isSearchOpen || isPlayerOpen || !showsActions)
        }
      />
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
        style={[styles.barArea, { bottom }]}
      >
        {renderBar()}
      </KeyboardStickyView>
    </View>
  );
}

export function ViewerScreen(props: ToolViewProps): ReactElement {
  return (
    <PageSizesLoader file={props.file}>
      {(pageSizes) => <ViewerWorkspace {...props} pageSizes={pageSizes} />}
    </PageSizesLoader>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  barArea: {
    position: "absolute",
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    alignItems: "center",
    paddingBottom: PAGE_MARGIN,
    pointerEvents: "box-none",
  },
});
