import type { ReactElement } from "react";
import { useInputList } from "../../intake/hooks/useInputList";
import { useToolForm } from "../../tools/hooks/useToolForm";
import type { ToolScreenProps } from "../../tools/ToolView";
import { ScanIntro } from "./ScanIntro";
import { ScanReview } from "./ScanReview";
import { useScanPages } from "./useScanPages";

export function ScanScreen({ tool, params }: ToolScreenProps): ReactElement {
  const selection = useInputList(tool, params.sources);
  const form = useToolForm(tool, selection.inputs, params.options);
  const pages = useScanPages(selection);
  const file = selection.inputs[pages.currentIndex];
  if (!file) return <ScanIntro tool={tool} selection={selection} />;
  return (
    <ScanReview
      tool={tool}
      file={file}
      selection={selection}
      form={form}
      pages={pages}
    />
  );
}
