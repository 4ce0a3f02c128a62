import { readImageMetadataQuery } from "@sheaf/common/queries/imageToolQueries";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "../../../common/components/ErrorNotice";
import { ListSkeleton } from "../../../common/components/ListSkeleton";
import { Notice } from "../../../common/components/Notice";
import { PrivacyNote } from "../../../common/components/PrivacyNote";
import { useEngineQuery } from "../../../common/hooks/useEngineQuery";
import type { ToolViewProps } from "../../tools/ToolView";
import { MetadataRows } from "../components/MetadataRows";
import { usePicture } from "../hooks/usePicture";
import { ImageScreen } from "./ImageScreen";

export function MetadataScreen(props: ToolViewProps): ReactElement {
  const { t } = useTranslation();
  const picture = usePicture(props);
  const {
    data: metadata,
    isLoading,
    error,
    retry,
  } = useEngineQuery(readImageMetadataQuery, picture.file, null);
  return (
    <ImageScreen {...props} handlesAnimation picture={picture}>
      {isLoading && <ListSkeleton rowCount={2} />}
      {error && !picture.error && <ErrorNotice error={error} onRetry={retry} />}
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
