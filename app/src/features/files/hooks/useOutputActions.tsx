import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { OutputFile } from "@sheaf/common/model/OutputFile";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/navigation/routes";
import { useServices } from "../../../app/ServicesContext";
import type { ButtonAction } from "../../../common/components/Button";
import {
  useAsyncAction,
  type AsyncAction,
} from "../../../common/hooks/useAsyncAction";
import { ToolPickerSheet } from "../../tools/components/ToolPickerSheet";
import { findToolsForType } from "../../tools/services/findToolsForType";
import { openTool } from "../../tools/services/openTool";
import { RenameDialog } from "../components/RenameDialog";
import { locateOutput } from "../services/exportFiles";
import { useOutputExport } from "./useOutputExport";

interface OutputActions {
  saveAction: AsyncAction<[]>;
  shareAction: AsyncAction<[]>;
  /** The actions that open the output in another screen. */
  navigationActions: ButtonAction[];
  startRename(): void;
  /** The dialog and the sheet that the actions open. The caller renders them. */
  overlays: ReactElement;
}

export function useOutputActions(output: OutputFile): OutputActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const source = locateOutput(useServices().files, output);
  const { saveOutputs, shareOutput } = useOutputExport();
  const [overlay, setOverlay] = useState<"rename" | "toolPicker" | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  const navigationActions: ButtonAction[] = [];
  if (output.mimeType === MIME_TYPES.pdf) {
    navigationActions.push({
      icon: "eye-outline",
      label: t("files.openInViewer"),
      onPress: () =>
        openTool(navigation, { toolId: "view", sources: [source] }),
    });
  }
  if (findToolsForType(output.mimeType).length > 0) {
    navigationActions.push({
      icon: "view-grid-plus-outline",
      label: t("files.runAnotherTool"),
      onPress: () => setOverlay("toolPicker"),
    });
  }

  return {
    saveAction: useAsyncAction(() => saveOutputs([output])),
    shareAction: useAsyncAction(() => shareOutput(output)),
    navigationActions,
    startRename: () => setOverlay("rename"),
    overlays: (
      <>
        {overlay === "rename" && (
          <RenameDialog output={output} onClose={closeOverlay} />
        )}
        <ToolPickerSheet
          source={source}
          mimeType={output.mimeType}
          isVisible={overlay === "toolPicker"}
          onClose={closeOverlay}
        />
      </>
    ),
  };
}
