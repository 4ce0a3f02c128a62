import {
  DNS_RECORD_TYPES,
  type DnsAnswer,
  type DnsRecordType,
} from "@sheaf/common/remote/contract";
import { extractDomain } from "@sheaf/common/remote/extractDomain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useServices } from "../../../app/ServicesContext";
import { Button } from "../../../common/components/Button";
import { ChipGroup } from "../../../common/components/ChipGroup";
import { ErrorView } from "../../../common/components/ErrorView";
import { ListSkeleton } from "../../../common/components/ListSkeleton";
import { Screen } from "../../../common/components/Screen";
import { Section } from "../../../common/components/Section";
import { StateView } from "../../../common/components/StateView";
import { joinCaption } from "../../../common/formatting/useFormatters";
import { ToolHeader } from "../../tools/components/ToolHeader";
import type { ToolScreenProps } from "../../tools/ToolView";
import { CopyableRows } from "../components/CopyableRows";
import { PasteField } from "../components/PasteField";
import { useLookup, type LookupState } from "../hooks/useLookup";

const TYPE_CHOICES = DNS_RECORD_TYPES.map((type) => ({
  value: type,
  label: type,
}));

interface DnsAnswersProps extends LookupState<DnsAnswer[]> {
  recordType: DnsRecordType;
}

function DnsAnswers({
  isLoading,
  error,
  data: answers,
  recordType,
}: DnsAnswersProps): ReactElement {
  const { t } = useTranslation();
  if (isLoading) return <ListSkeleton rowCount={3} />;
  if (error) return <ErrorView error={error} />;
  if (!answers)
    return (
      <StateView
        icon="dns-outline"
        title={t("utilities.dns.typeTitle", { recordType })}
        message={t(`utilities.dns.types.${recordType}`)}
      />
    );
  if (answers.length === 0)
    return (
      <StateView
        icon="magnify"
        title={t("utilities.dns.emptyTitle")}
        message={t("utilities.dns.emptyMessage")}
      />
    );
  return (
    <Section title={t("utilities.dns.recordCount", { count: answers.length })}>
      <CopyableRows
        rows={answers.map(({ name, type, ttl, data }) => ({
          label: joinCaption(type, name, t("utilities.dns.ttl", { ttl })),
          value: data,
        }))}
      />
    </Section>
  );
}

export function DnsLookupScreen({ tool }: ToolScreenProps): ReactElement {
  const { t } = useTranslation();
  const { utilities } = useServices();
  const [text, setText] = useState("");
  const [recordType, setRecordType] = useState<DnsRecordType>("A");
  const [lookup, trackRequest] = useLookup<DnsAnswer[]>();
  const domain = extractDomain(text);

  function lookUpRecords(type: DnsRecordType = recordType): void {
    setRecordType(type);
    if (domain === "") return;
    Keyboard.dismiss();
    trackRequest(utilities.dns(domain, type));
  }

  return (
    <Screen
      header={<ToolHeader hasTitle tool={tool} />}
      footer={
        <Button
          icon="magnify"
          label={t("utilities.dns.lookUp")}
          isDisabled={domain === ""}
          isBusy={lookup.isLoading}
          onPress={lookUpRecords}
        />
      }
    >
      <PasteField
        inputMode="url"
        returnKeyType="search"
        label={t("utilities.dns.domain")}
        placeholder="example.com"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => lookUpRecords()}
      />
      <ChipGroup
        isScrollable
        label={t("utilities.dns.recordType")}
        choices={TYPE_CHOICES}
        value={recordType}
        onChange={lookUpRecords}
      />
      <DnsAnswers {...lookup} recordType={recordType} />
    </Screen>
  );
}
