import { getUnionRect } from "@sheaf/common/geometry/rects";
import type { Size } from "@sheaf/common/geometry/types";
import type { SearchMatch } from "@sheaf/common/queries/textQueries";
import type { RedactRegion } from "@sheaf/common/tools/privacy/redactTool";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useDisabledSwipeBack } from "../../../common/hooks/useDisabledSwipeBack";
import { createStylesHook } from "../../../app/theme/theme";
import { CONTENT_COLUMN } from "../../../app/theme/tokens";
import { Header } from "../../../common/components/Header";
import { Screen } from "../../../common/components/Screen";
import { SegmentedControl } from "../../../common/components/SegmentedControl";
import { PageSizesLoader } from "../../../common/pageCanvas/PageSizesLoader";
import { usePageCanvas } from "../../../common/pageCanvas/usePageCanvas";
import { PageGrid } from "../../pages/components/PageGrid";
import { SelectionMenu } from "../../pages/components/SelectionMenu";
import { StatusRow } from "../../pages/components/StatusRow";
import { usePageList } from "../../pages/hooks/usePageList";
import { getSelectedIndexes } from "../../pages/model/pageList";
import { useToolStrings } from "../../tools/hooks/useToolStrings";
import type { ToolViewProps } from "../../tools/ToolView";
import { FindPane } from "../components/FindPane";
import { MarkCanvas } from "../components/MarkCanvas";
import { RunFooter } from "../components/RunFooter";
import { useTextMarks } from "../hooks/useTextMarks";

const TABS = ["find", "draw", "pages"] as const;
/** Pixels per point at which body text is readable. */
const REVEAL_SCALE = 1.2;

function RedactWorkspace({
  tool,
  file,
  pageSizes,
}: ToolViewProps & { pageSizes: readonly Size[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = useToolStrings()(tool.id);
  const canvas = usePageCanvas(pageSizes);
  const pageList = usePageList(file);
  const textMarks = useTextMarks(file);
  const [regions, setRegions] = useState<RedactRegion[]>([]);
  const [tab, setTab] = useState<(typeof TABS)[number]>("find");
  const [isDrawing, setIsDrawing] = useState(true);
  const marks = {
    textMarks,
    regions,
    wholePageIndexes: getSelectedIndexes(pageList),
  };

  useDisabledSwipeBack();

  function selectTab(newTab: typeof tab): void {
    Keyboard.dismiss();
    setIsDrawing(true);
    setTab(newTab);
  }

  function revealMatch({ pageIndex, rects }: SearchMatch): void {
    selectTab("draw");
    setIsDrawing(false);
    canvas.revealRect(
      pageIndex,
      getUnionRect(rects),
      canvas.getZoomForScale(pageIndex, REVEAL_SCALE),
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header leadingAction="close" title={name}>
          {tab === "pages" && <SelectionMenu list={pageList} />}
        </Header>
      }
      footer={<RunFooter tool={tool} file={file} {...marks} />}
    >
      <View style={styles.tabs}>
        <SegmentedControl
          label={t("privacy.redact.tabsLabel")}
          choices={TABS.map((value) => ({
            value,
            label: t(`privacy.redact.tabs.${value}`),
          }))}
          value={tab}
          onChange={selectTab}
        />
      </View>
      <View style={styles.pane}>
        {/* It stays mounted, so that it keeps its position and can reveal a match. */}
        <View
          aria-hidden={tab !== "draw"}
          style={[StyleSheet.absoluteFill, tab !== "draw" && styles.hidden]}
        >
          <MarkCanvas
            {...marks}
            canvas={canvas}
            file={file}
            setRegions={setRegions}
            isDrawing={isDrawing}
            setIsDrawing={setIsDrawing}
          />
        </View>
        {tab === "find" && (
          <FindPane textMarks={textMarks} onReveal={revealMatch} />
        )}
        {tab === "pages" && (
          <>
            <View style={styles.grid}>
              <PageGrid list={pageList} />
            </View>
            <StatusRow hint={t("privacy.redact.pagesHint")} />
          </>
        )}
      </View>
    </Screen>
  );
}

export function RedactScreen(props: ToolViewProps): ReactElement {
  return (
    <PageSizesLoader file={props.file}>
      {(pageSizes) => <RedactWorkspace {...props} pageSizes={pageSizes} />}
    </PageSizesLoader>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tabs: { ...CONTENT_COLUMN, paddingBottom: 10 },
  pane: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
  grid: { flex: 1, backgroundColor: colors.canvas },
}));
