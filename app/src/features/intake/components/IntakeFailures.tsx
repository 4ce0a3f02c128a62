import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { ToolId } from "@sheaf/common/tools/toolIds";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/navigation/routes";
import { useServices } from "../../../app/ServicesContext";
import type { ButtonAction } from "../../../common/components/Button";
import { Notice } from "../../../common/components/Notice";
import { abbreviateFileName } from "../../../common/formatting/abbreviateFileName";
import { translateError } from "../../../common/formatting/translateError";
import { openTool } from "../../tools/services/openTool";
import type { IntakeFailure } from "../services/InputList";

/** The formats that only the server converts, with the key of their explanation. */
const REMOTE_ONLY_FORMATS: Partial<Record<string, "legacyOffice" | "tiff">> = {
  [MIME_TYPES.doc]: "legacyOffice",
  [MIME_TYPES.xls]: "legacyOffice",
  [MIME_TYPES.tiff]: "tiff",
};

function FailureNotice({
  failure: { error, file, fileName },
}: {
  failure: IntakeFailure;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openSystemSettings } = useServices();
  const remoteOnlyFormat = file && REMOTE_ONLY_FORMATS[file.mimeType];
  const { title, message } = remoteOnlyFormat
    ? t(`intake.${remoteOnlyFormat}`, { returnObjects: true })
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
    return remoteOnlyFormat
      ? createToolAction("any-to-pdf", t("intake.convertRemotely"))
      : undefined;
  }

  return (
    <Notice
      tone="error"
      title={title}
      message={
        fileName
          ? t("intake.failure", {
              fileName: abbreviateFileName(fileName),
              message,
            })
          : message
      }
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
