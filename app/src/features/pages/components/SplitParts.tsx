import type { InputFile } from "@sheaf/common/model/files";
import { formatPageRange } from "@sheaf/common/pages/formatPageRanges";
import { getPageIndexes, type PageRange } from "@sheaf/common/pages/pageRanges";
import type { SplitPart } from "@sheaf/common/pages/planSplit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Button } from "../../../common/components/Button";
import { Section } from "../../../common/components/Section";
import {
  joinCaption,
  useFormatters,
} from "../../../common/formatting/useFormatters";
import { PageStrip, type PreviewPage } from "./PageStrip";

const PARTS_PER_BATCH = 12;
const SLOTS_PER_PART = 3;

export function listPreviewPages(
  file: InputFile,
  range: PageRange,
  isHighlighted = false,
): PreviewPage[] {
  return getPageIndexes(range).map((pageIndex) => ({
    file,
    pageIndex,
    pageNumber: pageIndex + 1,
    isHighlighted,
  }));
}

interface PartCardProps {
  file: InputFile;
  part: SplitPart;
  partNumber: number;
  /** A tile, for when every part is one page with nothing more to say about it. */
  isCompact: boolean;
}

function PartCard({
  file,
  part,
  partNumber,
  isCompact,
}: PartCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const styles = useStyles();
  const pages = listPreviewPages(file, part, true);
  const name = part.title || t("pages.split.partName", { partNumber });
  const caption = joinCaption(
    t("pages.split.partPages", {
      count: pages.length,
      range: formatPageRange(part),
    }),
    part.sizeBytes !== undefined && formatSize(part.sizeBytes),
  );
  return (
    <View
      accessible
      role="group"
      aria-label={joinCaption(name, caption)}
      style={[styles.card, !isCompact && styles.row]}
    >
      <View style={!isCompact && styles.rowText}>
        <AppText variant={isCompact ? "tile" : "bodyStrong"} numberOfLines={3}>
          {name}
        </AppText>
        {!isCompact && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      <PageStrip pages={pages} maxSlotCount={SLOTS_PER_PART} />
    </View>
  );
}

/** The files that a split will write, with their pages. */
export function SplitParts({
  file,
  parts,
}: {
  file: InputFile;
  parts: readonly SplitPart[];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(PARTS_PER_BATCH);
  const isCompact = parts.every(
    (part) => part.startPage === part.endPage && !part.title && !part.sizeBytes,
  );
  return (
    <Section
      isMinor
      title={t("pages.split.partCount", { count: parts.length })}
    >
      <View style={styles.cards}>
        {parts.slice(0, visibleCount).map((part, index) => (
          <PartCard
            key={index}
            file={file}
            part={part}
            partNumber={index + 1}
            isCompact={isCompact}
          />
        ))}
      </View>
      {parts.length > visibleCount && (
        <Button
          isCompact
          variant="text"
          label={t("pages.split.showMore")}
          onPress={() => setVisibleCount(visibleCount + PARTS_PER_BATCH)}
        />
      )}
    </Section>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cards: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  card: {
    gap: 6,
    padding: 8,
    paddingBottom: 5,
    borderWidth: 1,
    borderRadius: RADII.badge,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: {
    width: "100%",
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
  },
  rowText: { flex: 1, gap: 2 },
}));
