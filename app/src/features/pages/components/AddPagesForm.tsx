import { getTotalPageCount } from "@sheaf/common/model/files";
import { formatPageRanges } from "@sheaf/common/pages/formatPageRanges";
import { addPagesTool } from "@sheaf/common/tools/assembly/addPagesTool";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../common/components/Button";
import { ListCard } from "../../../common/components/Card";
import { ListRow } from "../../../common/components/ListRow";
import { Section } from "../../../common/components/Section";
import { SortableInputs } from "../../intake/components/SortableInputs";
import { OptionFields } from "../../tools/components/OptionFields";
import { useAttachmentList } from "../../tools/hooks/useAttachmentList";
import type { ToolForm } from "../../tools/hooks/useToolForm";
import type { ToolViewProps } from "../../tools/ToolView";
import { InsertionPreview } from "./InsertionPreview";
import { PageRangesDialog } from "./PageRangesDialog";

const MAX_ATTACHMENT_COUNT = 20;

function SourceRangesRow({
  form,
  pageCount,
}: {
  form: ToolForm;
  pageCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const sourceRanges = String(form.values.sourceRanges);
  return (
    <>
      <ListCard>
        <ListRow
          icon="select-all"
          title={t("pages.add.sourceRanges")}
          description={sourceRanges || t("pages.presets.all")}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <PageRangesDialog
          pageCount={pageCount}
          initialText={sourceRanges || `1-${pageCount}`}
          onSubmit={(pageIndexes) =>
            form.setValues({ sourceRanges: formatPageRanges(pageIndexes) })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function AddPagesForm({
  tool,
  file,
  form,
}: ToolViewProps): ReactElement {
  const { t } = useTranslation();
  const selection = useAttachmentList({ tool, form }, MAX_ATTACHMENT_COUNT);
  const { attachments, setValues } = form;
  // A page range is offered only for a single PDF.
  const sourcePageCount =
    attachments.length === 1 ? getTotalPageCount(attachments) : 0;
  const hasListContent =
    selection.inputs.length + selection.failures.length > 0 ||
    selection.pendingImport !== null;

  useEffect(
    () => setValues({ sourceRanges: "", blankPageCount: 1 }),
    [selection.inputs, setValues],
  );

  return (
    <>
      {attachments.length === 0 && (
        <OptionFields
          tool={tool}
          form={form}
          inputs={[file]}
          names={["blankPageCount"]}
        />
      )}
      <Section
        isMinor
        title={t(
          attachments.length > 0 ? "pages.add.files" : "pages.add.filesInstead",
        )}
      >
        {hasListContent && <SortableInputs selection={selection} />}
        {sourcePageCount > 1 && (
          <SourceRangesRow form={form} pageCount={sourcePageCount} />
        )}
        <View style={styles.buttons}>
          <Button
            variant="tonal"
            icon="file-outline"
            label={t("pages.add.pdf")}
            style={styles.button}
            onPress={() => selection.pickFiles("documents")}
          />
          <Button
            variant="tonal"
            icon="image-outline"
            label={t("pages.add.photos")}
            style={styles.button}
            onPress={() => selection.pickFiles("photos")}
          />
        </View>
      </Section>
      <OptionFields
        tool={tool}
        form={form}
        inputs={[file]}
        names={["position", "afterPage"]}
      />
      {form.canRun && (
        <InsertionPreview
          file={file}
          attachments={attachments}
          options={addPagesTool.optionsSchema.parse(form.values)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 10 },
  button: { flex: 1 },
});
