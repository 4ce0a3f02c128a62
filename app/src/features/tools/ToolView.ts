import type { InputFile } from "@sheaf/common/model/files";
import type { OptionValues } from "@sheaf/common/model/job";
import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import type { ToolId } from "@sheaf/common/tools/toolIds";
import type { ComponentType } from "react";
import type { ToolRouteParams } from "../../app/navigation/routes";
import type { HistoryEntry } from "../files/services/historyRecords";
import type { InputSelection } from "../intake/hooks/useInputList";
import type { ToolForm } from "./hooks/useToolForm";

export interface ToolScreenProps {
  tool: ToolDefinition;
  params: ToolRouteParams;
}

export interface ToolViewProps extends ToolScreenProps {
  /** The first input. */
  file: InputFile;
  selection: InputSelection;
  form: ToolForm;
}

export interface ResultDetailsProps {
  entry: HistoryEntry;
}

/** The parts of the generic screens that a tool replaces. An ordinary tool has none. */
export interface ToolView {
  /** Replaces the whole Tool screen. */
  Screen?: ComponentType<ToolScreenProps>;
  /** Replaces the Tool screen once its files are chosen. */
  Workspace?: ComponentType<ToolViewProps>;
  /** Replaces the fields under the file card. It can render OptionFields beside a preview. */
  Form?: ComponentType<ToolViewProps>;
  /** Shows the Job's report on the Result screen. */
  ResultDetails?: ComponentType<ResultDetailsProps>;
  /** Returns defaults that the schema cannot know, such as a setting or translated text. */
  getInitialOptions?(): OptionValues;
}

export type ToolViews = Partial<Record<ToolId, ToolView>>;
