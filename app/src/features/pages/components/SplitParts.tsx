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
import { useFormatters } from "../../../common/formatting/useFormatters";
import { PageStrip, type PreviewPage } from "./PageStrip";

const PARTS_PER_BATCH = 12;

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

function PartCard({
  file,
  part,
  partNumber,
}: {
  file: InputFile;
  part: SplitPart;
  partNumber: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const styles = useStyles();
  const caption = part.sizeBytes ? formatSize(part.sizeBytes) : part.title;
  return (
    <View
      accessible
      role="group"
      aria-label={t("pages.split.partLabel", {
        partNumber,
        range: formatPageRange(part),
      })}
      style={[styles.card, Boolean(part.title) && styles.fullWidth]}
    >
      <AppText variant="tile" numberOfLines={1}>
        {caption || t("pages.split.partName", { partNumber })}
      </AppText>
      <PageStrip pages={listPreviewPages(file, part, true)} />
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
  fullWidth: { width: "100%" },
}));
