import type { InputFile } from "@sheaf/common/model/files";
import { planSplit } from "@sheaf/common/pages/planSplit";
import {
  planSplitQuery,
  splitTool,
  type SplitOptions,
} from "@sheaf/common/tools/assembly/splitTool";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../common/components/Notice";
import { Section } from "../../../common/components/Section";
import { translateError } from "../../../common/formatting/translateError";
import { useEngineQuery } from "../../../common/hooks/useEngineQuery";
import { OptionFields } from "../../tools/components/OptionFields";
import type { ToolViewProps } from "../../tools/ToolView";
import { PageStrip } from "./PageStrip";
import { listPreviewPages, SplitParts } from "./SplitParts";

interface PreviewProps {
  file: InputFile;
  options: SplitOptions;
}

function UnsplitPages({
  file,
  title,
}: {
  file: InputFile;
  title: string;
}): ReactElement {
  return (
    <Section isMinor title={title}>
      <PageStrip
        pages={listPreviewPages(file, {
          startPage: 1,
          endPage: file.pageCount ?? 1,
        })}
      />
    </Section>
  );
}

/** Sizes and bookmarks are in the file, so the engine plans these two modes. */
function EnginePlanPreview({ file, options }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const {
    data: parts,
    error,
    isLoading,
  } = useEngineQuery(planSplitQuery, file, options);
  if (error) return <Notice tone="warning" {...translateError(t, error)} />;
  return parts && !isLoading ? (
    <SplitParts file={file} parts={parts} />
  ) : (
    <UnsplitPages file={file} title={t("pages.split.planning")} />
  );
}

function PlanPreview({ file, options }: PreviewProps): ReactElement {
  const { mode } = options;
  if (mode === "size" || mode === "bookmarks")
    return <EnginePlanPreview file={file} options={options} />;
  return (
    <SplitParts
      file={file}
      parts={planSplit({ ...options, mode }, file.pageCount ?? 1)}
    />
  );
}

export function SplitForm({ tool, file, form }: ToolViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <OptionFields tool={tool} form={form} inputs={[file]} />
      {form.canRun ? (
        <PlanPreview
          file={file}
          options={splitTool.optionsSchema.parse(form.values)}
        />
      ) : (
        <UnsplitPages
          file={file}
          title={t("common.pageCount", { count: file.pageCount ?? 1 })}
        />
      )}
    </>
  );
}
