import type { OutputFile } from "@sheaf/common/model/OutputFile";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/ServicesContext";
import { abbreviateFileName } from "../../../common/formatting/abbreviateFileName";
import { playHaptic } from "../../../common/haptics";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";
import {
  locateOutput,
  saveToDevice,
  withArchive,
} from "../services/exportFiles";
import type { HistoryEntry } from "../services/historyRecords";
import { recordSavedOutputs } from "../services/historyStore";

type Outputs = HistoryEntry["outputs"];

interface OutputExport {
  saveOutputs(outputs: Outputs): Promise<void>;
  saveArchive(outputs: Outputs): Promise<void>;
  shareOutput(output: OutputFile): Promise<void>;
  shareArchive(outputs: Outputs): Promise<void>;
}

export function useOutputExport(): OutputExport {
  const { t } = useTranslation();
  const services = useServices();
  const { files, exporter } = services;

  function confirmSave(
    outputs: Outputs,
    fileName: string,
    count: number,
  ): Promise<void> {
    playHaptic("success");
    showSnackbar({
      text: t("files.saved", { fileName: abbreviateFileName(fileName), count }),
    });
    return recordSavedOutputs(files, outputs);
  }

  return {
    async saveOutputs(outputs) {
      const [first, ...others] = outputs;
      const savedName = await saveToDevice(
        exporter,
        locateOutput(files, first),
        others.map((output) => locateOutput(files, output)),
      );
      await confirmSave(outputs, savedName, outputs.length);
    },
    async saveArchive(outputs) {
      const savedName = await withArchive(services, outputs, (archive) =>
        saveToDevice(exporter, archive),
      );
      await confirmSave(outputs, savedName, 1);
    },
    shareOutput: (output) => exporter.shareFile(locateOutput(files, output)),
    shareArchive: (outputs) =>
      withArchive(services, outputs, exporter.shareFile),
  };
}
