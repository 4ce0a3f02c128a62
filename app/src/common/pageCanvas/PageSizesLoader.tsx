import type { Size } from "@sheaf/common/geometry/types";
import { splitFileName } from "@sheaf/common/model/fileNames";
import type { InputFile } from "@sheaf/common/model/files";
import { getPageSizesQuery } from "@sheaf/common/queries/documentQueries";
import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../../app/theme/theme";
import { ErrorView } from "../components/ErrorView";
import { Header } from "../components/Header";
import { Screen } from "../components/Screen";
import { useEngineQuery } from "../hooks/useEngineQuery";
import { PageSkeleton } from "../previews/PageSkeleton";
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
  const styles = useStyles();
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
        <View style={styles.canvas}>
          <View style={styles.page}>
            <PageSkeleton />
          </View>
        </View>
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  canvas: {
    flex: 1,
    overflow: "hidden",
    padding: PAGE_MARGIN,
    backgroundColor: colors.canvas,
  },
  page: { aspectRatio: Math.SQRT1_2, backgroundColor: colors.surface },
}));
