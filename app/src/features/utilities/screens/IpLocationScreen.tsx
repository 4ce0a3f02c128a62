import type { IpLocation } from "@sheaf/common/remote/contract";
import { useCallback, useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/ServicesContext";
import { AppText } from "../../../common/components/AppText";
import { Button } from "../../../common/components/Button";
import { ErrorView } from "../../../common/components/ErrorView";
import { Screen } from "../../../common/components/Screen";
import { showErrorSnackbar } from "../../../common/snackbar/showErrorSnackbar";
import { ToolHeader } from "../../tools/components/ToolHeader";
import type { ToolScreenProps } from "../../tools/ToolView";
import { CopyableRows } from "../components/CopyableRows";
import { HeadlineCard } from "../components/HeadlineCard";
import { LoadingCards } from "../components/LoadingCards";
import { useLookup } from "../hooks/useLookup";
import { getCountryName } from "../services/getCountryName";

// The database's licence, CC BY 4.0, requires this link beside its results.
const ATTRIBUTION_URL = "https://db-ip.com";

function LocationCards({ ip, city, country }: IpLocation): ReactElement {
  const { t, i18n } = useTranslation();
  const { openUrl } = useServices();
  const labels = t("utilities.ip", { returnObjects: true });
  return (
    <>
      <HeadlineCard
        icon="earth"
        label={labels.address}
        value={ip}
        caption={ip.includes(":") ? "IPv6" : "IPv4"}
      />
      {country !== null && (
        <CopyableRows
          rows={[
            { label: labels.city, value: city },
            {
              label: labels.country,
              value: `${getCountryName(country, i18n.language)} (${country})`,
            },
          ]}
        />
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {country === null ? labels.unknownLocation : labels.approximate}
      </AppText>
      <Button
        isCompact
        variant="text"
        icon="open-in-new"
        label={labels.attribution}
        onPress={() => void openUrl(ATTRIBUTION_URL).catch(showErrorSnackbar)}
      />
    </>
  );
}

export function IpLocationScreen({ tool }: ToolScreenProps): ReactElement {
  const { t } = useTranslation();
  const { utilities } = useServices();
  const [{ data, error, isLoading }, trackRequest] = useLookup<IpLocation>();
  const loadLocation = useCallback(
    () => trackRequest(utilities.getIp()),
    [trackRequest, utilities],
  );
  useEffect(loadLocation, [loadLocation]);

  return (
    <Screen
      header={<ToolHeader hasTitle tool={tool} />}
      footer={
        !error && (
          <Button
            variant="tonal"
            icon="refresh"
            label={t("utilities.ip.refresh")}
            isBusy={isLoading}
            onPress={loadLocation}
          />
        )
      }
    >
      {isLoading && <LoadingCards />}
      {error && <ErrorView error={error} onRetry={loadLocation} />}
      {data && <LocationCards {...data} />}
    </Screen>
  );
}
