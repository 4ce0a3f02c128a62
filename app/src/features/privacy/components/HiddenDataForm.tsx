import {
  findHiddenDataQuery,
  type HiddenDataFinding,
  type HiddenDataKind,
} from "@sheaf/common/tools/privacy/hiddenDataTool";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../../common/components/Card";
import { ErrorNotice } from "../../../common/components/ErrorNotice";
import { Notice } from "../../../common/components/Notice";
import { Section } from "../../../common/components/Section";
import { ListSkeleton } from "../../../common/components/ListSkeleton";
import { CheckboxRow } from "../../../common/components/ToggleRows";
import { joinCaption } from "../../../common/formatting/useFormatters";
import { useEngineQuery } from "../../../common/hooks/useEngineQuery";
import { InputPreview } from "../../tools/components/InputPreview";
import type { ToolViewProps } from "../../tools/ToolView";

function FindingRow({
  finding: { kind, count, samples },
  form,
}: Pick<ToolViewProps, "form"> & { finding: HiddenDataFinding }): ReactElement {
  const { t } = useTranslation();
  const keptKinds = form.values.keptKinds as HiddenDataKind[];
  const otherKinds = keptKinds.filter((keptKind) => keptKind !== kind);
  return (
    <CheckboxRow
      title={t(`privacy.hiddenData.kinds.${kind}`, { count })}
      description={
        joinCaption(...samples) || t(`privacy.hiddenData.descriptions.${kind}`)
      }
      value={!keptKinds.includes(kind)}
      isDisabled={kind === "revisions"}
      onChange={(isRemoved) =>
        form.setValues({
          keptKinds: isRemoved ? otherKinds : [...otherKinds, kind],
        })
      }
    />
  );
}

function Findings({ file, form }: ToolViewProps): ReactElement {
  const { t } = useTranslation();
  const {
    data: findings,
    error,
    retry,
  } = useEngineQuery(findHiddenDataQuery, file, null);
  if (error) return <ErrorNotice error={error} onRetry={retry} />;
  if (!findings) return <ListSkeleton rowCount={2} />;
  if (findings.length === 0)
    return (
      <Notice
        tone="success"
        title={t("privacy.hiddenData.noneTitle")}
        message={t("privacy.hiddenData.noneMessage")}
      />
    );
  return (
    <Section title={t("privacy.hiddenData.found")}>
      <ListCard>
        {findings.map((finding) => (
          <FindingRow key={finding.kind} finding={finding} form={form} />
        ))}
      </ListCard>
    </Section>
  );
}

export function HiddenDataForm(props: ToolViewProps): ReactElement {
  return (
    <>
      <Findings {...props} />
      <InputPreview tool={props.tool} file={props.file} />
    </>
  );
}
