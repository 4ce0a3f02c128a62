import { useKeepAwake } from "expo-keep-awake";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Icon } from "../../../common/components/Icon";
import { IconButton } from "../../../common/components/IconButton";
import { ThemedSlider } from "../../../common/components/SliderRow";
import { Touchable } from "../../../common/components/Touchable";
import {
  TTS_RATE_RANGE,
  useSettingsStore,
} from "../../settings/services/settingsStore";
import type { ViewerProps } from "../services/Viewer";
import { FloatingCard } from "./FloatingCard";
import { OcrOffer } from "./OcrOffer";

const RATE_STEP = 0.1;

/** A locked phone suspends the engine, which supplies the next page's sentences. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function RateSlider({ viewer: { player } }: ViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [rate, setRate] = useState(useSettingsStore.getState().ttsRate);

  function saveRate(ttsRate: number): void {
    setRate(ttsRate);
    useSettingsStore.setState({ ttsRate });
    player.applyRate();
  }

  return (
    <View style={styles.rateRow}>
      <AppText variant="caption" color="textSecondary">
        {t("viewer.listen.speed")}
      </AppText>
      <ThemedSlider
        label={t("viewer.listen.speed")}
        value={rate}
        step={RATE_STEP}
        onChange={setRate}
        onChangeEnd={saveRate}
        {...TTS_RATE_RANGE}
      />
      <AppText variant="bodyStrong" style={styles.digits}>
        {t("viewer.listen.rate", { rate })}
      </AppText>
    </View>
  );
}

export function ListenBar({ viewer }: ViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { player, canvas } = viewer;
  const status = useStore(player.store, (state) => state.status);
  const page = useStore(player.store, (state) => state.pageIndex + 1);
  const isPlaying = status === "playing";

  if (status === "needsOcr") {
    const skipAction = {
      label: t("viewer.listen.skipPage"),
      onPress: () => player.skipSentence(1),
    };
    return (
      <OcrOffer
        viewer={viewer}
        title={t("viewer.ocr.numberedPageTitle", { page })}
        message={t("viewer.ocr.listenMessage")}
        secondaryAction={
          page < canvas.pageSizes.length ? skipAction : undefined
        }
        onClose={() => player.closePlayer()}
      />
    );
  }

  return (
    <FloatingCard
      role="toolbar"
      aria-label={t("viewer.listen.title")}
      style={styles.bar}
    >
      {isPlaying && <KeepAwake />}
      <View style={styles.transport}>
        <AppText variant="caption" color="textSecondary" style={styles.side}>
          {status === "finished"
            ? t("viewer.listen.finished")
            : t("viewer.listen.page", { page })}
        </AppText>
        <IconButton
          icon="skip-previous"
          size={28}
          label={t("viewer.listen.previous")}
          onPress={() => player.skipSentence(-1)}
        />
        <Touchable
          aria-label={t(
            isPlaying ? "viewer.listen.pause" : "viewer.listen.play",
          )}
          onPress={() =>
            isPlaying ? player.pausePlayback() : player.resumePlayback()
          }
          style={styles.playButton}
        >
          <Icon
            name={isPlaying ? "pause" : "play"}
            size={30}
            color="onPrimary"
          />
        </Touchable>
        <IconButton
          icon="skip-next"
          size={28}
          label={t("viewer.listen.next")}
          isDisabled={status === "finished"}
          onPress={() => player.skipSentence(1)}
        />
        <View style={[styles.side, styles.close]}>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t("viewer.listen.stop")}
            onPress={() => player.closePlayer()}
          />
        </View>
      </View>
      {status === "failed" ? (
        <AppText
          role="alert"
          variant="caption"
          color="error"
          align="center"
          style={styles.failure}
        >
          {t("viewer.listen.failed")}
        </AppText>
      ) : (
        <RateSlider viewer={viewer} />
      )}
    </FloatingCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { gap: 2, paddingHorizontal: 18, paddingTop: 16, paddingBottom: 6 },
  transport: { flexDirection: "row", alignItems: "center" },
  side: { flex: 1 },
  close: { alignItems: "flex-end", left: 10 },
  playButton: {
    width: 56,
    height: 56,
    marginHorizontal: "3%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  rateRow: { flexDirection: "row", alignItems: "center", gap: 12 },
  digits: { fontVariant: ["tabular-nums"] },
  failure: { paddingVertical: 10 },
}));
