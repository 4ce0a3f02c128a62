import { formatPageRanges } from "@sheaf/common/pages/formatPageRanges";
import {
  getMatchKey,
  type RedactOptions,
  type RedactRegion,
} from "@sheaf/common/tools/privacy/redactTool";
import type { SearchMatch } from "@sheaf/common/queries/textQueries";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../common/components/Button";
import { DiscardGuard } from "../../../common/components/DiscardGuard";
import { useStartJob } from "../../jobs/hooks/useStartJob";
import type { ToolViewProps } from "../../tools/ToolView";
import {
  getUnsearchedPageIndexes,
  type TextMarks,
} from "../hooks/useTextMarks";

export interface Marks {
  textMarks: TextMarks;
  regions: readonly RedactRegion[];
  wholePageIndexes: readonly number[];
}

function listMarkedMatches({
  matches,
  keptMatchKeys,
}: TextMarks): SearchMatch[] {
  return matches.filter((match) => !keptMatchKeys.has(getMatchKey(match)));
}

/** The Job also searches what no page shows, such as properties, links and text of zero size. */
function canOnlyMatchHiddenText(textMarks: TextMarks): boolean {
  const { activeSearches, matches } = textMarks;
  return (
    activeSearches.length > 0 &&
    activeSearches.every(({ isDone }) => isDone) &&
    matches.length === 0 &&
    getUnsearchedPageIndexes(textMarks).length === 0
  );
}

function toOptions({
  textMarks,
  regions,
  wholePageIndexes,
}: Marks): RedactOptions {
  const targets = textMarks.activeSearches.map(({ target }) => target);
  const { recognizedPageIndexes } = textMarks.recognition;
  // Sent as boxes, so that the Job need not repeat the OCR.
  const scanRegions = listMarkedMatches(textMarks)
    .filter(({ pageIndex }) => recognizedPageIndexes.includes(pageIndex))
    .flatMap(({ pageIndex, rects }) =>
      rects.map((rect) => ({ page: pageIndex + 1, rect })),
    );
  return {
    searchTerms: targets.flatMap((target) =>
      "term" in target ? target.term : [],
    ),
    searchPatterns: targets.flatMap((target) =>
      "pattern" in target ? target.pattern : [],
    ),
    regions: [...regions, ...scanRegions],
    pageRanges: formatPageRanges(wholePageIndexes),
    keptMatchKeys: [...textMarks.keptMatchKeys],
    scanHandling: recognizedPageIndexes.length > 0 ? "reviewed" : "skip",
  };
}

export function RunFooter({
  tool,
  file,
  ...marks
}: Marks & Pick<ToolViewProps, "tool" | "file">): ReactElement {
  const { t } = useTranslation();
  const startJob = useStartJob();
  const [savedOptionsJson, setSavedOptionsJson] = useState("");
  const { textMarks, regions, wholePageIndexes } = marks;
  const options = toOptions(marks);
  const optionsJson = JSON.stringify(options);
  const count =
    listMarkedMatches(textMarks).length +
    regions.length +
    wholePageIndexes.length;
  const isSearching = textMarks.activeSearches.some(({ isDone }) => !isDone);
  const onSuccess = (): void => setSavedOptionsJson(optionsJson);
  const runJob = (): void =>
    startJob({ tool, inputs: [file], attachments: [], options, onSuccess });
  return (
    <>
      {count === 0 && canOnlyMatchHiddenText(textMarks) ? (
        <Button
          variant="tonal"
          label={t("privacy.redact.runHidden")}
          onPress={runJob}
        />
      ) : (
        <Button
          label={
            count > 0
              ? t("privacy.redact.runCount", { count })
              : t("privacy.redact.run")
          }
          isDisabled={count === 0 || isSearching}
          onPress={runJob}
        />
      )}
      <DiscardGuard
        isActive={count > 0 && optionsJson !== savedOptionsJson}
        title={t("privacy.redact.discard.title")}
        message={t("privacy.redact.discard.message")}
        confirmLabel={t("privacy.redact.discard.confirm")}
      />
    </>
  );
}
