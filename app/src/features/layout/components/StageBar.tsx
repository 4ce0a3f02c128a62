import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CONTENT_COLUMN, MIN_TOUCH_SIZE } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { FileNameCaption } from "../../../common/components/FileNameCaption";
import { GoToPageDialog } from "../../../common/components/GoToPageDialog";
import { IconButton } from "../../../common/components/IconButton";
import { Touchable } from "../../../common/components/Touchable";
import type { ToolViewProps } from "../../tools/ToolView";

interface StageBarProps extends Pick<ToolViewProps, "file" | "selection"> {
  pageIndex: number;
  pageCount: number;
  onChangePage(pageIndex: number): void;
}

/** The row under a PageStage: it changes the file and turns its pages. */
export function StageBar({
  file,
  selection,
  pageIndex,
  pageCount,
  onChangePage,
}: StageBarProps): ReactElement {
  const { t } = useTranslation();
  const [isAskingForPage, setIsAskingForPage] = useState(false);
  const counts = { page: pageIndex + 1, pageCount };
  return (
    <View style={styles.bar}>
      <Touchable
        onPress={() => selection.pickFiles("documents")}
        style={styles.file}
      >
        <FileNameCaption name={file.name} />
        <AppText variant="label" color="primary">
          {t("common.change")}
        </AppText>
      </Touchable>
      {pageCount > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label={t("layout.previousPage")}
            isDisabled={pageIndex === 0}
            onPress={() => onChangePage(pageIndex - 1)}
          />
          <Touchable
            aria-label={t("pageCanvas.currentPage", counts)}
            onPress={() => setIsAskingForPage(true)}
            style={styles.counter}
          >
            <AppText variant="label" style={styles.digits}>
              {t("pageCanvas.counter", counts)}
            </AppText>
          </Touchable>
          <IconButton
            icon="chevron-right"
            label={t("layout.nextPage")}
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => onChangePage(pageIndex + 1)}
          />
        </View>
      )}
      {isAskingForPage && (
        <GoToPageDialog
          pageCount={pageCount}
          onSubmit={onChangePage}
          onClose={() => setIsAskingForPage(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...CONTENT_COLUMN, flexDirection: "row", justifyContent: "center" },
  file: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  pager: { flexDirection: "row", marginLeft: "auto", marginRight: -12 },
  counter: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  digits: { fontVariant: ["tabular-nums"] },
});
