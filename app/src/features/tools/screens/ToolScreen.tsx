import { getTool } from "@sheaf/common/tools/catalog";
import { useEffect, type ReactElement } from "react";
import type { StackScreenProps } from "../../../app/navigation/routes";
import { useServices } from "../../../app/ServicesContext";
import { useInputList } from "../../intake/hooks/useInputList";
import { ChooseFilesStep } from "../components/ChooseFilesStep";
import { OptionsStep } from "../components/OptionsStep";
import { useToolForm } from "../hooks/useToolForm";
import { recordToolUse } from "../services/shortcutsStore";
import type { ToolScreenProps, ToolViewProps } from "../ToolView";
import { TOOL_VIEWS } from "../toolViews";

export function ToolScreen({
  route: { params },
}: StackScreenProps<"Tool">): ReactElement {
  const { engine } = useServices();
  const tool = getTool(params.toolId);
  const Screen = TOOL_VIEWS[tool.id]?.Screen ?? FileTool;

  useEffect(() => {
    if (tool.workerName) engine.prepareWorker(tool.workerName);
    if (Screen !== FileTool) recordToolUse(tool.id);
  }, [engine, tool, Screen]);

  return <Screen tool={tool} params={params} />;
}

function FileTool({ tool, params }: ToolScreenProps): ReactElement {
  const selection = useInputList(tool, params.sources);
  const [file] = selection.inputs;
  if (!file) return <ChooseFilesStep tool={tool} selection={selection} />;
  // Options such as page ranges and regions belong to one file, so another file resets them.
  return (
    <ToolWithInputs
      key={tool.maxInputs === 1 ? file.id : null}
      tool={tool}
      params={params}
      file={file}
      selection={selection}
    />
  );
}

function ToolWithInputs(props: Omit<ToolViewProps, "form">): ReactElement {
  const { tool, params, selection } = props;
  const { Workspace, Form, getInitialOptions } = TOOL_VIEWS[tool.id] ?? {};
  const form = useToolForm(tool, selection.inputs, {
    ...getInitialOptions?.(),
    ...params.options,
  });

  useEffect(() => recordToolUse(tool.id), [tool]);

  if (Workspace && selection.inputs.length >= tool.minInputs)
    return <Workspace {...props} form={form} />;
  return <OptionsStep {...props} form={form} Form={Form} />;
}
