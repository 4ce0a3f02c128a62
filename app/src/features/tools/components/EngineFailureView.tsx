import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/ServicesContext";
import { StateView } from "../../../common/components/StateView";

export function EngineFailureView(): ReactElement {
  const { t } = useTranslation();
  const { engine, checkConnection } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    void checkConnection().then(setIsOnline);
  }, [checkConnection]);

  return (
    <StateView
      icon={isOnline ? "alert-circle-outline" : "wifi-off"}
      title={t(isOnline ? "errors.ENGINE_UNAVAILABLE.title" : "home.offline")}
      message={isOnline ? t("errors.ENGINE_UNAVAILABLE.message") : undefined}
      action={{
        label: t("common.retry"),
        icon: "refresh",
        onPress: () => engine.connection.restart(),
      }}
    />
  );
}
