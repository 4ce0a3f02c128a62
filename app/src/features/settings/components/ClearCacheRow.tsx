import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/ServicesContext";
import { ListRow } from "../../../common/components/ListRow";
import { useFormatters } from "../../../common/formatting/useFormatters";
import { useAsyncAction } from "../../../common/hooks/useAsyncAction";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";
import { clearCache, getCacheBytes } from "../services/cache";

export function ClearCacheRow(): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { formatSize } = useFormatters();
  const [cacheBytes, setCacheBytes] = useState(0);

  useFocusEffect(
    useCallback(() => void getCacheBytes(files).then(setCacheBytes), [files]),
  );

  const clearAction = useAsyncAction(async () => {
    await clearCache(files);
    setCacheBytes(await getCacheBytes(files));
    showSnackbar({ text: t("settings.cacheCleared") });
  });

  return (
    <ListRow
      icon="broom"
      title={t("settings.clearCache")}
      value={cacheBytes > 0 ? formatSize(cacheBytes) : t("settings.empty")}
      onPress={clearAction.run}
    />
  );
}
