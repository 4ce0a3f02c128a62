import { WebView, type DomWebViewRef } from "@expo/dom-webview";
import { useMemo, type ReactElement, type Ref } from "react";
import type { EngineViewProps } from "./EngineView";

export function DeviceEngineView({
  pageUri,
  ref,
  onMessage,
  onCrash,
}: EngineViewProps): ReactElement {
  const source = useMemo(() => ({ uri: pageUri }), [pageUri]);
  return (
    <WebView
      ref={ref as Ref<DomWebViewRef>}
      source={source}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
    />
  );
}
