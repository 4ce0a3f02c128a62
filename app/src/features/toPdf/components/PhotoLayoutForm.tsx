import { chunkItems } from "@sheaf/common/collections/chunkItems";
import type { PhotoOptions } from "@sheaf/common/tools/toPdf/photoTools";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { OptionFields } from "../../tools/components/OptionFields";
import type { ToolViewProps } from "../../tools/ToolView";
import { PhotoPage, type PagePhotos } from "./PhotoPage";

/** Leaves room under the preview for the options that change it. */
const PAGE_SIDE_PER_WINDOW_HEIGHT = 0.21;

/** The photo tools' options, under a live preview of every page. */
export function PhotoLayoutForm({
  tool,
  form,
  selection: { inputs },
}: ToolViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxSide = useWindowDimensions().height * PAGE_SIDE_PER_WINDOW_HEIGHT;
  const options = form.values as PhotoOptions;
  return (
    <>
      <FlatList
        horizontal
        role="group"
        aria-label={t("toPdf.preview")}
        tabIndex={0}
        data={chunkItems(inputs, options.photosPerPage) as PagePhotos[]}
        keyExtractor={([first]) => first.id}
        renderItem={({ item, index }) => (
          <PhotoPage
            files={item}
            pageNumber={index + 1}
            options={options}
            maxSide={maxSide}
          />
        )}
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.pages}
      />
      <OptionFields tool={tool} form={form} inputs={inputs} />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: RADII.card,
    backgroundColor: colors.canvas,
  },
  pages: {
    flexGrow: 1,
    justifyContent: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingTop: 14,
    paddingBottom: 8,
  },
}));
