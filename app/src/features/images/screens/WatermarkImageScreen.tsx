import { STAMP_POSITIONS } from "@sheaf/common/layout/positions";
import type { OptionValues } from "@sheaf/common/model/job";
import type { ImageWatermarkOptions } from "@sheaf/common/tools/images/markTools";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ColorSwatches } from "../../../common/components/ColorSwatches";
import { FieldMessage } from "../../../common/components/FieldMessage";
import { translateError } from "../../../common/formatting/translateError";
import { PositionPicker } from "../../layout/components/PositionPicker";
import { WatermarkImagePicker } from "../../layout/components/WatermarkImagePicker";
import { useWatermarkImage } from "../../layout/hooks/useWatermarkImage";
import { OptionFields } from "../../tools/components/OptionFields";
import type { ToolViewProps } from "../../tools/ToolView";
import { PanelButtons } from "../components/PanelButtons";
import { PanelSegments } from "../components/PanelSegments";
import { useEditPreview } from "../hooks/useEditPreview";
import { usePicture } from "../hooks/usePicture";
import { WatermarkStage } from "../marks/WatermarkStage";
import { ImageScreen } from "./ImageScreen";

const TAB_ICONS = {
  content: "watermark",
  style: "palette-outline",
  layout: "view-grid-outline",
  position: "arrow-all",
} as const;

const COLORS = ["#ffffff", "#000000", "#facc15", "#dc2626", "#2563eb"];

type TabName = keyof typeof TAB_ICONS;

/** Tiles run diagonally and a single mark stands upright, until the user sets these options. */
const ARRANGEMENT_DEFAULTS: Record<string, OptionValues> = {
  single: { angle: 0, size: 0.4 },
  tiled: { angle: 30, size: 0.8 },
};

export function WatermarkImageScreen(props: ToolViewProps): ReactElement {
  const { tool, form, selection } = props;
  const options = form.values as ImageWatermarkOptions;
  const { t } = useTranslation();
  const picture = usePicture(props);
  const images = useWatermarkImage(props);
  const preview = useEditPreview(props);
  const [tabName, setTabName] = useState<TabName>("content");
  const [initialJson] = useState(JSON.stringify(options));

  function setArrangement({ arrangement }: OptionValues): void {
    const previousDefaults = ARRANGEMENT_DEFAULTS[options.arrangement];
    const isUnchanged =
      previousDefaults?.angle === options.angle &&
      previousDefaults.size === options.size;
    form.setValues({
      arrangement,
      ...(isUnchanged && ARRANGEMENT_DEFAULTS[String(arrangement)]),
    });
  }

  const renderFields = (...names: string[]): ReactElement => (
    <OptionFields
      tool={tool}
      form={form}
      inputs={selection.inputs}
      names={names}
    />
  );

  const tabs: Record<TabName, ReactNode> = {
    content: (
      <>
        <PanelSegments {...props} name="kind" />
        {options.kind === "text" ? (
          renderFields("text")
        ) : (
          <WatermarkImagePicker images={images} />
        )}
      </>
    ),
    style: (
      <>
        {renderFields("opacity")}
        {options.kind === "text" && (
          <>
            <PanelSegments {...props} name="fontFamily" />
            <ColorSwatches
              label={t("editor.color")}
              presets={COLORS}
              value={options.color}
              onChange={(color) => form.setValues({ color })}
            />
          </>
        )}
      </>
    ),
    layout: (
      <>
        <PanelSegments
          tool={tool}
          form={{ ...form, setValues: setArrangement }}
          name="arrangement"
        />
        {renderFields("size", "angle")}
      </>
    ),
    position: (
      <PositionPicker
        positions={STAMP_POSITIONS}
        value={
          options.arrangement === "single" &&
          !options.center &&
          options.position
        }
        onChange={(position) => {
          setArrangement({ arrangement: "single" });
          form.setValues({ position, center: null });
        }}
      />
    ),
  };
  // The first tab shows its own issues.
  const error =
    preview.error ?? (tabName === "content" ? undefined : form.issues[0]);

  return (
    <ImageScreen
      {...props}
      picture={picture}
      canSave={!preview.error}
      hint={t(
        options.arrangement === "single"
          ? "images.watermark.hint"
          : "images.holdToCompare",
      )}
      hasChanges={JSON.stringify(options) !== initialJson}
      renderStage={(stage) => (
        <WatermarkStage {...props} stage={stage} edited={preview.data} />
      )}
      tabBar={
        <PanelButtons
          buttons={(Object.keys(tabs) as TabName[]).map((name) => ({
            icon: TAB_ICONS[name],
            label: t(`images.watermark.tabs.${name}`),
            isSelected: name === tabName,
            onPress: () => setTabName(name),
          }))}
        />
      }
    >
      <View style={styles.tab}>
        {error && !picture.error && (
          <FieldMessage error={translateError(t, error).message} />
        )}
        {tabs[tabName]}
      </View>
    </ImageScreen>
  );
}

// Every tab has one height, so that the picture stays in place.
const styles = StyleSheet.create({ tab: { minHeight: 170, gap: 12 } });
