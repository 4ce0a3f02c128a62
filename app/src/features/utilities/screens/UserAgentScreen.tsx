import Bowser from "bowser";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "../../../app/ServicesContext";
import { Screen } from "../../../common/components/Screen";
import { EngineFailureView } from "../../tools/components/EngineFailureView";
import { ToolHeader } from "../../tools/components/ToolHeader";
import type { ToolScreenProps } from "../../tools/ToolView";
import { CopyableRows } from "../components/CopyableRows";
import { HeadlineCard } from "../components/HeadlineCard";
import { LoadingCards } from "../components/LoadingCards";

function joinWords(...words: (string | undefined)[]): string | null {
  return words.filter(Boolean).join(" ") || null;
}

function UserAgentCards({ userAgent }: { userAgent: string }): ReactElement {
  const { t } = useTranslation();
  const labels = t("utilities.userAgent", { returnObjects: true });
  const { browser, engine, os, platform } = Bowser.parse(userAgent);
  return (
    <>
      <HeadlineCard
        icon="web"
        label={labels.headline}
        value={joinWords(browser.name || engine.name)}
        caption={os.name ?? ""}
      />
      <CopyableRows rows={[{ label: labels.fullString, value: userAgent }]} />
      <CopyableRows
        rows={[
          {
            label: labels.browser,
            value: joinWords(browser.name, browser.version),
          },
          {
            label: labels.engine,
            value: joinWords(engine.name, engine.version),
          },
          { label: labels.system, value: joinWords(os.name, os.version) },
          {
            label: labels.device,
            value: joinWords(platform.vendor, platform.model),
          },
        ]}
      />
    </>
  );
}

export function UserAgentScreen({ tool }: ToolScreenProps): ReactElement {
  const { status, userAgent } = useStore(useServices().engine.connection.store);

  function renderBody(): ReactElement {
    if (userAgent) return <UserAgentCards userAgent={userAgent} />;
    return status === "failed" ? <EngineFailureView /> : <LoadingCards />;
  }

  return (
    <Screen header={<ToolHeader hasTitle tool={tool} />}>{renderBody()}</Screen>
  );
}
