import type { InputFile } from "@sheaf/common/model/files";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../common/components/AppText";
import { Card } from "../../../common/components/Card";
import { ListRow } from "../../../common/components/ListRow";
import { InputThumbnail } from "../../../common/previews/InputThumbnail";

const MAX_THUMBNAIL_COUNT = 3;
const THUMBNAIL_OVERLAP = 24;

interface InputsSummaryCardProps {
  inputs: readonly InputFile[];
  title: string;
  description: string;
  onPress(): void;
}

/** Stands for several chosen files, and opens their order sheet. */
export function InputsSummaryCard({
  inputs,
  ...rowProps
}: InputsSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const thumbnails = (
    <View style={styles.stack}>
      {inputs
        .slice(0, MAX_THUMBNAIL_COUNT)
        .reverse()
        .map((file) => (
          <View key={file.id} style={styles.layer}>
            <InputThumbnail file={file} />
          </View>
        ))}
    </View>
  );
  return (
    <Card>
      <ListRow
        leading={thumbnails}
        trailing={
          <AppText variant="bodyStrong" color="primary">
            {t("tool.arrange")}
          </AppText>
        }
        {...rowProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: "row-reverse", paddingLeft: THUMBNAIL_OVERLAP },
  layer: { marginLeft: -THUMBNAIL_OVERLAP },
});
