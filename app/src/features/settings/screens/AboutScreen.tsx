import { toToolError, type ToolError } from "@sheaf/common/errors/ToolError";
import {
  LICENSES_ASSET,
  type LicenseNotice,
} from "@sheaf/common/model/LicenseNotice";
import { useCallback, useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useServices } from "../../../app/ServicesContext";
import { CONTENT_COLUMN } from "../../../app/theme/tokens";
import { CardSegment } from "../../../common/components/Card";
import { ErrorView } from "../../../common/components/ErrorView";
import { Header } from "../../../common/components/Header";
import { Screen } from "../../../common/components/Screen";
import { ListSkeleton } from "../../../common/components/ListSkeleton";
import { AboutSummary } from "../components/AboutSummary";
import { LicenseRow } from "../components/LicenseRow";

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { files, loadEngineAsset } = useServices();
  const [notices, setNotices] = useState<LicenseNotice[]>([]);
  const [error, setError] = useState<ToolError | null>(null);

  const loadNotices = useCallback(() => {
    setError(null);
    loadEngineAsset(LICENSES_ASSET)
      .then(async (uri) =>
        setNotices(JSON.parse(await files.readText(uri)) as LicenseNotice[]),
      )
      .catch((thrown: unknown) => setError(toToolError(thrown)));
  }, [files, loadEngineAsset]);
  useEffect(loadNotices, [loadNotices]);

  return (
    <Screen header={<Header title={t("about.title")} />} isScrollable={false}>
      <FlatList
        data={notices}
        keyExtractor={({ name }) => name}
        contentContainerStyle={styles.list}
        ListHeaderComponent={AboutSummary}
        ListEmptyComponent={
          error ? (
            <ErrorView error={error} onRetry={loadNotices} />
          ) : (
            <ListSkeleton rowCount={4} />
          )
        }
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === notices.length - 1}
          >
            <LicenseRow notice={item} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN, paddingBottom: 16 },
});
