import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../../common/components/Screen";
import { Section } from "../../../common/components/Section";
import { StateView } from "../../../common/components/StateView";
import { ToolHeader } from "../../tools/components/ToolHeader";
import type { ToolScreenProps } from "../../tools/ToolView";
import { CopyableRows } from "../components/CopyableRows";
import { PasteField } from "../components/PasteField";
import { parseUrl, type UrlParts } from "../services/parseUrl";

function UrlPartCards({
  protocol,
  username,
  host,
  port,
  isDefaultPort,
  path,
  hash,
  queryPairs,
}: UrlParts): ReactElement {
  const { t } = useTranslation();
  const labels = t("utilities.url", { returnObjects: true });
  const rows = [
    { label: labels.protocol, value: protocol },
    { label: labels.username, value: username },
    { label: labels.host, value: host },
    { label: isDefaultPort ? labels.defaultPort : labels.port, value: port },
    { label: labels.path, value: path },
    { label: labels.hash, value: hash },
  ];
  return (
    <>
      <CopyableRows rows={rows.filter(({ value }) => value !== "")} />
      {queryPairs.length > 0 && (
        <Section isMinor title={labels.query}>
          <CopyableRows
            rows={queryPairs.map(([label, value]) => ({ label, value }))}
          />
        </Section>
      )}
    </>
  );
}

export function UrlParserScreen({ tool }: ToolScreenProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const parts = parseUrl(text);
  return (
    <Screen header={<ToolHeader hasTitle tool={tool} />}>
      <PasteField
        inputMode="url"
        label={t("utilities.url.address")}
        placeholder="https://example.com"
        value={text}
        error={text.trim() && !parts ? t("utilities.url.invalid") : undefined}
        onChangeText={setText}
      />
      {parts ? (
        <UrlPartCards {...parts} />
      ) : (
        <StateView
          icon="link-variant"
          title={t("utilities.url.emptyTitle")}
          message={t("utilities.url.emptyMessage")}
        />
      )}
    </Screen>
  );
}
