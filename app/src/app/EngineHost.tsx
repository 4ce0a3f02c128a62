import { DOCUMENT_WORKER } from "@sheaf/common/bridge/protocol";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import type { EngineViewHandle } from "../services/engine/EngineView";
import { useServices } from "./ServicesContext";

/** Keeps the engine's web view mounted. Android cannot reload a crashed one, so a new key replaces it. */
export function EngineHost(): ReactElement {
  const { engine } = useServices();
  const generation = useStore(
    engine.connection.store,
    (state) => state.generation,
  );
  return (
    <View aria-hidden style={styles.hidden}>
      <EnginePage key={generation} />
    </View>
  );
}

function EnginePage(): ReactElement | null {
  const { engine, EngineView, loadEngineAsset } = useServices();
  const viewRef = useRef<EngineViewHandle>(null);
  const [pageUri, setPageUri] = useState<string>();

  useEffect(() => {
    loadEngineAsset("engine.html").then(
      (uri) => {
        engine.connection.attachWebView((script) =>
          viewRef.current?.injectJavaScript(script),
        );
        engine.prepareWorker(DOCUMENT_WORKER);
        setPageUri(uri);
      },
      () => engine.connection.reportFailure(),
    );
  }, [engine, loadEngineAsset]);

  if (!pageUri) return null;
  return (
    <EngineView
      ref={viewRef}
      pageUri={pageUri}
      onMessage={(frame) => engine.connection.receiveFrame(frame)}
      onCrash={() => engine.connection.reportFailure()}
    />
  );
}

const styles = StyleSheet.create({
  hidden: {
    position: "absolute",
    width: 1,
    height: 1,
    opacity: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
