import type { InputFile } from "@sheaf/common/model/files";
import { previewEditQuery } from "@sheaf/common/queries/imageToolQueries";
import {
  FILTER_NAMES,
  imageFiltersTool,
  type FilterName,
} from "@sheaf/common/tools/images/colorTools";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SCREEN_MARGIN } from "../../../app/theme/tokens";
import { useIsWideScreen } from "../../../common/hooks/useIsWideScreen";
import { usePreviewImage } from "../../../common/previews/usePreviewImage";
import { PictureChoice } from "./PictureChoice";

const THUMBNAIL_SIDE = 76;
/** Fits every filter in the content column. */
const WIDE_SCREEN_THUMBNAIL_SIDE = 61;

interface FilterStripProps {
  file: InputFile;
  value: FilterName;
  onChange(filter: FilterName): void;
}

function FilterChoice({
  file,
  filter,
  value,
  onChange,
}: FilterStripProps & { filter: FilterName }): ReactElement {
  const { t } = useTranslation();
  const isWideScreen = useIsWideScreen();
  const { image } = usePreviewImage(
    previewEditQuery,
    file,
    {
      toolId: imageFiltersTool.id,
      options: { filter },
      resolution: "thumbnail",
    },
    FILTER_NAMES.indexOf(filter),
  );
  return (
    <PictureChoice
      showsLabel
      label={t(`images.filters.${filter}`)}
      uri={image?.uri}
      side={isWideScreen ? WIDE_SCREEN_THUMBNAIL_SIDE : THUMBNAIL_SIDE}
      isSelected={filter === value}
      onPress={() => onChange(filter)}
    />
  );
}

/** Every filter, applied to a thumbnail of the user's photo. */
export function FilterStrip(props: FilterStripProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("images.filter")}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {FILTER_NAMES.map((filter) => (
        <FilterChoice key={filter} {...props} filter={filter} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SCREEN_MARGIN },
  row: { paddingHorizontal: 12 },
});
