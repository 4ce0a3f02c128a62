import type { Size } from "@sheaf/common/geometry/types";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardStickyView,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { PageCounter } from "../../../common/pageCanvas/PageCounter";
import { PageSizesLoader } from "../../../common/pageCanvas/PageSizesLoader";
import { ThumbnailStrip } from "../../../common/pageCanvas/ThumbnailStrip";
import { useSnackbarOffset } from "../../../common/snackbar/useSnackbarOffset";
import { XfaFormDialog } from "../../forms/components/XfaFormDialog";
import { SignaturePadSheet } from "../../signatures/components/SignaturePadSheet";
import type { ToolViewProps } from "../../tools/ToolView";
import { CloseGuard } from "../components/CloseGuard";
import { ContextPanel } from "../components/ContextPanel";
import { EditorCanvas } from "../components/EditorCanvas";
import { EditorHeader } from "../components/EditorHeader";
import { SignedFileDialog } from "../components/SignedFileDialog";
import { ToolBar } from "../components/ToolBar";
import { useOpenEditor } from "../hooks/useOpenEditor";
import { EditorContext } from "../state/Editor";

/** Reserved even while the panel is empty, so that choosing a tool never moves the pages. */
const PANEL_HEIGHT = 116;

function EditorWorkspace({
  pageSizes,
  ...props
}: ToolViewProps & { pageSizes: readonly Size[] }): ReactElement {
  const editor = useOpenEditor(props, pageSizes);
  const { canvas, file } = editor;
  const [showsThumbnails, setShowsThumbnails] = useState(false);
  const [toolBarHeight, setToolBarHeight] = useState(0);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottomInset =
    PANEL_HEIGHT + Math.max(0, keyboardHeight - toolBarHeight);
  useSnackbarOffset(toolBarHeight + PANEL_HEIGHT);

  return (
    <EditorContext value={editor}>
      <View style={styles.screen}>
        <EditorHeader tool={props.tool} />
        {showsThumbnails && keyboardHeight === 0 && (
          <ThumbnailStrip canvas={canvas} file={file} />
        )}
        <EditorCanvas bottomInset={bottomInset}>
          {pageSizes.length > 1 && (
            <PageCounter
              canvas={canvas}
              onPress={() => setShowsThumbnails(!showsThumbnails)}
            />
          )}
        </EditorCanvas>
        <KeyboardStickyView
          offset={{ opened: Math.min(toolBarHeight, keyboardHeight) }}
          style={[styles.panel, { bottom: toolBarHeight }]}
        >
          <ContextPanel />
        </KeyboardStickyView>
        <ToolBar onHeightChange={setToolBarHeight} />
      </View>
      <CloseGuard />
      <SignedFileDialog />
      <SignaturePadSheet />
      <XfaFormDialog />
    </EditorContext>
  );
}

export function EditorScreen(props: ToolViewProps): ReactElement {
  return (
    <PageSizesLoader file={props.file}>
      {(pageSizes) => <EditorWorkspace {...props} pageSizes={pageSizes} />}
    </PageSizesLoader>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panel: {
    position: "absolute",
    left: 12,
    right: 12,
    alignItems: "center",
    gap: 8,
    marginBottom: 10,
    pointerEvents: "box-none",
  },
});
