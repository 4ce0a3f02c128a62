import type { EngineViewProps } from "@sheaf/app/services/engine/EngineView";
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from "react";
import { insertBridgeScript } from "../webView/insertBridgeScript";

const PARENT_TRANSPORT = `
  addEventListener("message", ({ source, data }) => source === parent && evaluateScript(data));
  const sendFrame = (frame) => parent.postMessage(frame, "*");`;

/** Hosts the engine in a sandboxed iframe, whose origin is opaque like that of a file:// page. */
export function IframeEngineView({
  pageUri,
  ref,
  onMessage,
  onCrash,
}: EngineViewProps): ReactElement | null {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const hasLoaded = useRef(false);
  const [html, setHtml] = useState<string>();
  const reportCrash = useEffectEvent(onCrash);
  const receiveMessage = useEffectEvent(
    ({ source, data }: MessageEvent<string>) => {
      if (source === iframeRef.current?.contentWindow) onMessage(data);
    },
  );

  useImperativeHandle(
    ref,
    () => ({
      injectJavaScript: (script) =>
        iframeRef.current?.contentWindow?.postMessage(script, "*"),
    }),
    [],
  );

  useEffect(() => {
    const listener = (event: MessageEvent<string>): void =>
      receiveMessage(event);
    window.addEventListener("message", listener);
    fetch(pageUri)
      .then(async (response) =>
        setHtml(insertBridgeScript(await response.text(), PARENT_TRANSPORT)),
      )
      .catch(() => reportCrash());
    return () => window.removeEventListener("message", listener);
  }, [pageUri]);

  /** Reloading the frame stands in for a killed web view process. */
  function handleLoad(): void {
    if (hasLoaded.current) onCrash();
    hasLoaded.current = true;
  }

  return html ? (
    <iframe
      ref={iframeRef}
      title="Engine"
      tabIndex={-1}
      sandbox="allow-scripts"
      srcDoc={html}
      onLoad={handleLoad}
    />
  ) : null;
}
