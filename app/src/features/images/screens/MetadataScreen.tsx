import { readImageMetadataQuery } from "@sheaf/common/queries/imageToolQueries";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Notice } from "../../../common/components/Notice";
import { PrivacyNote } from "../../../common/components/PrivacyNote";
import { Skeleton } from "../../../common/components/Skeleton";
import { useEngineQuery } from "../../../common/hooks/useEngineQuery";
import type { ToolViewProps } from "../../tools/ToolView";
import { MetadataRows } from "../components/MetadataRows";
import { usePicture } from "../hooks/usePicture";
import { ImageScreen } from "./ImageScreen";

export function MetadataScreen(props: ToolViewProps): ReactElement {
  const { t } = useTranslation();
  const picture = usePicture(props);
  const { data: metadata, isLoading } = useEngineQuery(
    readImageMetadataQuery,
    picture.file,
    null,
  );
  return (
    <ImageScreen {...props} handlesAnimation picture={picture}>
      {isLoading && <Skeleton style={styles.placeholder} />}
      {metadata?.hasMetadata && <MetadataRows metadata={metadata} />}
      {metadata?.hasMetadata === false && (
        <Notice
          tone="success"
          title={t("images.metadata.noneTitle")}
          message={t("images.metadata.noneMessage")}
        />
      )}
      <PrivacyNote fileCount={props.selection.inputs.length} />
    </ImageScreen>
  );
}

const styles = StyleSheet.create({ placeholder: { height: 120 } });
