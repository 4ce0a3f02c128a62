import type { InputFile } from "@sheaf/common/model/files";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import type { Picture } from "../hooks/usePicture";
import { PictureChoice } from "./PictureChoice";

const THUMBNAIL_SIDE = 48;

/** Chooses which of several inputs the stage shows. */
export function PhotoStrip({
  inputs,
  picture,
}: {
  inputs: InputFile[];
  picture: Picture;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("images.photos")}>
      <FlatList
        horizontal
        data={inputs}
        extraData={picture.file}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
        renderItem={({ item: file }) => (
          <PictureChoice
            label={file.name}
            uri={file.uri}
            mimeType={file.mimeType}
            side={THUMBNAIL_SIDE}
            isSelected={file === picture.file}
            onPress={() => picture.showFile(file)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 12,
    paddingBottom: 4,
  },
});
