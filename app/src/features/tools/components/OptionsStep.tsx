import { useIsFocused } from "@react-navigation/native";
import { getTotalBytes, getTotalPageCount } from "@sheaf/common/model/files";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../common/components/Button";
import { PrivacyNote } from "../../../common/components/PrivacyNote";
import { Screen } from "../../../common/components/Screen";
import {
  joinCaption,
  useFormatters,
} from "../../../common/formatting/useFormatters";
import { useIsShortScreen } from "../../../common/hooks/useIsShortScreen";
import { InputCard } from "../../intake/components/InputCard";
import { IntakeFailures } from "../../intake/components/IntakeFailures";
import { PendingFileCard } from "../../intake/components/PendingFileCard";
import { getPickerKind } from "../services/getPickerKind";
import type { ToolView, ToolViewProps } from "../ToolView";
import { InputOrderSheet } from "./InputOrderSheet";
import { InputPreview } from "./InputPreview";
import { InputsSummaryCard } from "./InputsSummaryCard";
import { OptionFields } from "./OptionFields";
import { RunButton } from "./RunButton";
import { ToolHeader, ToolHeading } from "./ToolHeader";

/** The Tool screen once it has a file. */
export function OptionsStep({
  Form,
  ...viewProps
}: ToolViewProps & Pick<ToolView, "Form">): ReactElement {
  const { tool, file, selection, form } = viewProps;
  const { inputs, failures, pendingImport } = selection;
  const { t } = useTranslation();
  const { describeFile } = useFormatters();
  const isFocused = useIsFocused();
  const isShortScreen = useIsShortScreen();
  const takesSeveralInputs = tool.maxInputs > 1;
  const hasOptions = Form !== undefined || tool.fields.length > 0;
  const [isOrdering, setIsOrdering] = useState(
    takesSeveralInputs && !hasOptions,
  );

  const fileCountText = t("common.fileCount", { count: inputs.length });
  const pageCount = getTotalPageCount(inputs);
  const totalsText = describeFile({
    pageCount: pageCount || null,
    sizeBytes: getTotalBytes(inputs),
  });

  const footer = (
    <>
      {!tool.remote && <PrivacyNote fileCount={inputs.length} />}
      <RunButton {...viewProps} />
    </>
  );

  return (
    <Screen
      header={<ToolHeader tool={tool} hasTitle={isShortScreen} />}
      footer={!isOrdering && footer}
    >
      {!isShortScreen && <ToolHeading tool={tool} />}
      {!isOrdering && <IntakeFailures failures={failures} />}
      {takesSeveralInputs ? (
        <InputsSummaryCard
          inputs={inputs}
          title={inputs.length === 1 ? file.name : fileCountText}
          description={totalsText}
          onPress={() => setIsOrdering(true)}
        />
      ) : (
        <InputCard file={file}>
          <Button
            isCompact
            variant="text"
            label={t("common.change")}
            onPress={() => selection.pickFiles(getPickerKind(tool))}
          />
        </InputCard>
      )}
      {!isOrdering && pendingImport && <PendingFileCard {...pendingImport} />}
      {Form ? (
        <Form {...viewProps} />
      ) : (
        <OptionFields tool={tool} form={form} inputs={inputs} />
      )}
      {!Form && !takesSeveralInputs && <InputPreview tool={tool} file={file} />}
      <InputOrderSheet
        tool={tool}
        form={form}
        selection={selection}
        summary={joinCaption(
          fileCountText,
          pageCount > 0 && t("common.pageCount", { count: pageCount }),
        )}
        hasOptions={hasOptions}
        isVisible={isOrdering && isFocused}
        onClose={() => setIsOrdering(false)}
      />
    </Screen>
  );
}
