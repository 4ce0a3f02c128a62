import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { ToolId } from "@sheaf/common/tools/toolIds";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/navigation/routes";
import { useServices } from "../../../app/ServicesContext";
import type { ButtonAction } from "../../../common/components/Button";
import { Notice } from "../../../common/components/Notice";
import { translateError } from "../../../common/formatting/translateError";
import { openTool } from "../../tools/services/openTool";
import type { IntakeFailure } from "../services/InputList";

const LEGACY_OFFICE_TYPES: readonly string[] = [MIME_TYPES.doc, MIME_TYPES.xls];

function FailureNotice({
  failure: { error, file, fileName },
}: {
  failure: IntakeFailure;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openSystemSettings } = useServices();
  const isLegacyOfficeFile =
    file !== undefined && LEGACY_OFFICE_TYPES.includes(file.mimeType);
  const { title, message } = isLegacyOfficeFile
    ? t("intake.legacyOffice", { returnObjects: true })
    : translateError(t, error);

  function createToolAction(
    toolId: ToolId,
    label: string,
  ): ButtonAction | undefined {
    return (
      file && {
        label,
        onPress: () => openTool(navigation, { toolId, sources: [file] }),
      }
    );
  }

  function getAction(): ButtonAction | undefined {
    if (error.code === "PERMISSION_DENIED")
      return { label: t("common.openSettings"), onPress: openSystemSettings };
    if (error.code === "CORRUPT_FILE")
      return createToolAction("repair", t("intake.repair"));
    return isLegacyOfficeFile
      ? createToolAction("any-to-pdf", t("intake.convertRemotely"))
      : undefined;
  }

  return (
    <Notice
      tone="error"
      title={title}
      message={fileName ? t("intake.failure", { fileName, message }) : message}
      action={getAction()}
    />
  );
}

export function IntakeFailures({
  failures,
}: {
  failures: readonly IntakeFailure[];
}): ReactElement {
  return (
    <>
      {failures.map((failure, index) => (
        <FailureNotice key={index} failure={failure} />
      ))}
    </>
  );
}
