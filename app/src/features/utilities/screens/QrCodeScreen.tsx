import { createUuid } from "@sheaf/common/model/createUuid";
import type { InputFile } from "@sheaf/common/model/files";
import type { OptionValues } from "@sheaf/common/model/job";
import type { OutputFile } from "@sheaf/common/model/OutputFile";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/ServicesContext";
import { Screen } from "../../../common/components/Screen";
import { translateError } from "../../../common/formatting/translateError";
import { useAsyncAction } from "../../../common/hooks/useAsyncAction";
import { ExportButtons } from "../../files/components/ExportButtons";
import { useOutputExport } from "../../files/hooks/useOutputExport";
import { runAndRecordJob } from "../../jobs/services/jobStore";
import { OptionFields } from "../../tools/components/OptionFields";
import { ToolHeader } from "../../tools/components/ToolHeader";
import { useToolForm } from "../../tools/hooks/useToolForm";
import { useToolStrings } from "../../tools/hooks/useToolStrings";
import type { ToolScreenProps } from "../../tools/ToolView";
import { PasteField } from "../components/PasteField";
import { QrPreview } from "../components/QrPreview";

const NO_INPUTS: InputFile[] = [];

export function QrCodeScreen({ tool }: ToolScreenProps): ReactElement {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const { name } = useToolStrings()(tool.id);
  const { saveOutputs, shareOutput } = useOutputExport();
  const form = useToolForm(tool, NO_INPUTS);
  const text = String(form.values.text ?? "");
  const textIssue = form.issues.find(({ optionName }) => optionName === "text");
  const lastResult = useRef<{ options: OptionValues; output: OutputFile }>(
    null,
  );

  /** Saving and then sharing the same code adds it to Files once. */
  async function getOutput(): Promise<OutputFile> {
    const options = form.values;
    if (lastResult.current?.options !== options) {
      const { outputs } = await runAndRecordJob(services, createUuid(), {
        tool,
        options,
        inputs: [],
        attachments: [],
        locale: i18n.language,
        nameSuffix: name,
      });
      lastResult.current = { options, output: outputs[0] };
    }
    return lastResult.current.output;
  }

  const saveAction = useAsyncAction(async () =>
    saveOutputs([await getOutput()]),
  );
  const shareAction = useAsyncAction(async () =>
    shareOutput(await getOutput()),
  );
  const footer = (
    <ExportButtons
      isRow
      isDisabled={!form.canRun}
      saveAction={saveAction}
      shareAction={shareAction}
    />
  );

  return (
    <Screen header={<ToolHeader hasTitle tool={tool} />} footer={footer}>
      <QrPreview
        text={textIssue ? null : text}
        color={String(form.values.color)}
      />
      <PasteField
        label={t("utilities.qr.text")}
        placeholder="https://example.com"
        value={text}
        error={
          text && textIssue ? translateError(t, textIssue).message : undefined
        }
        onChangeText={(value) => form.setValues({ text: value })}
      />
      <OptionFields tool={tool} form={form} inputs={NO_INPUTS} />
    </Screen>
  );
}
