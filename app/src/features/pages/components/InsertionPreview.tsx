import type { InputFile } from "@sheaf/common/model/files";
import { parsePageSelection } from "@sheaf/common/pages/pageRanges";
import {
  getInsertionIndex,
  type AddPagesOptions,
} from "@sheaf/common/tools/assembly/addPagesTool";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { Section } from "../../../common/components/Section";
import { PageStrip, type PreviewPage } from "./PageStrip";

const MAX_NEW_SLOT_COUNT = 3;

interface InsertionPreviewProps {
  file: InputFile;
  attachments: readonly InputFile[];
  options: AddPagesOptions;
}

function listNewPages({
  attachments,
  options,
}: InsertionPreviewProps): Partial<PreviewPage>[] {
  if (attachments.length === 0)
    return Array.from({ length: options.blankPageCount }, () => ({}));
  return attachments.flatMap((file) =>
    file.pageCount
      ? parsePageSelection(options.sourceRanges, file.pageCount).map(
          (pageIndex) => ({ file, pageIndex }),
        )
      : [{ file }],
  );
}

/** The new pages between their neighbors, numbered as in the output. */
export function InsertionPreview(props: InsertionPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { file, options } = props;
  const pageCount = file.pageCount ?? 0;
  const index = getInsertionIndex(options, pageCount);
  const newPages = listNewPages(props).map((page, offset) => ({
    ...page,
    pageNumber: index + offset + 1,
    isHighlighted: true,
  }));
  return (
    <Section
      isMinor
      title={t("pages.hints.outputPageCount", {
        count: pageCount + newPages.length,
      })}
    >
      <View style={styles.row}>
        {index > 0 && (
          <PageStrip
            pages={[{ file, pageIndex: index - 1, pageNumber: index }]}
          />
        )}
        <PageStrip pages={newPages} maxSlotCount={MAX_NEW_SLOT_COUNT} />
        {index < pageCount && (
          <PageStrip
            pages={[
              {
                file,
                pageIndex: index,
                pageNumber: index + newPages.length + 1,
              },
            ]}
          />
        )}
      </View>
    </Section>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: "row",
    justifyContent: "center",
    gap: 6,
    paddingTop: 14,
    paddingBottom: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.canvas,
  },
}));
