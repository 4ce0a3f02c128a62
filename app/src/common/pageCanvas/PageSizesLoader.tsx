import type { Size } from "@sheaf/common/geometry/types";
import { splitFileName } from "@sheaf/common/model/fileNames";
import type { InputFile } from "@sheaf/common/model/files";
import { getPageSizesQuery } from "@sheaf/common/queries/documentQueries";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ErrorView } from "../components/ErrorView";
import { Header } from "../components/Header";
import { Screen } from "../components/Screen";
import { Skeleton } from "../components/Skeleton";
import { useEngineQuery } from "../hooks/useEngineQuery";
import { PAGE_MARGIN } from "./canvasLayout";

interface PageSizesLoaderProps {
  file: InputFile;
  children(pageSizes: readonly Size[]): ReactElement;
}

/** Shows a loading or an error screen until the page sizes that a canvas needs are known. */
export function PageSizesLoader({
  file,
  children,
}: PageSizesLoaderProps): ReactElement {
  const {
    data: pageSizes,
    error,
    retry,
  } = useEngineQuery(getPageSizesQuery, file, null);
  if (pageSizes) return children(pageSizes);
  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          isRaised
          leadingAction="close"
          title={splitFileName(file.name).baseName}
        />
      }
    >
      {error ? (
        <ErrorView error={error} onRetry={retry} />
      ) : (
        <Skeleton style={styles.page} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flex: 0.6, margin: PAGE_MARGIN } });
