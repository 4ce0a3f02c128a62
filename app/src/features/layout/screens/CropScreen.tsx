import type { CropOptions } from "@sheaf/common/tools/layout/geometryTools";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDisabledSwipeBack } from "../../../common/hooks/useDisabledSwipeBack";
import { createStylesHook } from "../../../app/theme/theme";
import { CONTENT_COLUMN } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Screen } from "../../../common/components/Screen";
import { SegmentedControl } from "../../../common/components/SegmentedControl";
import { IntakeFailures } from "../../intake/components/IntakeFailures";
import { OptionFields } from "../../tools/components/OptionFields";
import { RunButton } from "../../tools/components/RunButton";
import { ToolHeader } from "../../tools/components/ToolHeader";
import type { ToolViewProps } from "../../tools/ToolView";
import { CropStage } from "../components/CropStage";
import { StageBar } from "../components/StageBar";

const INITIAL_BOX = { x: 0.05, y: 0.05, w: 0.9, h: 0.9 };

export function CropScreen(props: ToolViewProps): ReactElement {
  const { tool, file, form, selection } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [pageIndex, setPageIndex] = useState(0);
  const options = form.values as CropOptions;
  const pageCount = file.pageCount ?? 1;
  const cropsAllPages = options.pageRanges === "";

  useDisabledSwipeBack();

  function selectPages(index: number, selectsAll: boolean): void {
    setPageIndex(index);
    form.setValues({ pageRanges: selectsAll ? "" : String(index + 1) });
  }

  return (
    <Screen
      isScrollable={false}
      header={<ToolHeader hasTitle tool={tool} />}
      footer={<RunButton {...props} />}
    >
      <View style={styles.stage}>
        <CropStage
          file={file}
          pageIndex={pageIndex}
          options={options}
          onChangeBox={(box) => form.setValues({ box })}
        />
        <StageBar
          {...props}
          pageIndex={pageIndex}
          pageCount={pageCount}
          onChangePage={(index) => selectPages(index, cropsAllPages)}
        />
      </View>
      <View style={styles.controls}>
        <IntakeFailures failures={selection.failures} />
        <SegmentedControl
          label={t("layout.crop.method")}
          choices={[
            { value: true, label: t("layout.crop.trimMargins") },
            { value: false, label: t("layout.crop.chooseArea") },
          ]}
          value={options.box === null}
          onChange={(trimsMargins) =>
            form.setValues({
              box: trimsMargins ? null : (options.box ?? INITIAL_BOX),
            })
          }
        />
        <View style={styles.methodDetails}>
          {options.box ? (
            <AppText variant="caption" color="textSecondary" align="center">
              {t("layout.crop.areaHint")}
            </AppText>
          ) : (
            <OptionFields tool={tool} form={form} inputs={selection.inputs} />
          )}
        </View>
        {pageCount > 1 && (
          <SegmentedControl
            label={t("layout.crop.scope")}
            choices={[
              { value: true, label: t("layout.crop.allPages") },
              { value: false, label: t("layout.crop.thisPage") },
            ]}
            value={cropsAllPages}
            onChange={(selectsAll) => selectPages(pageIndex, selectsAll)}
          />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stage: { flex: 1, overflow: "hidden", backgroundColor: colors.canvas },
  controls: { ...CONTENT_COLUMN, gap: 8, paddingTop: 12 },
  // As tall as the slider, so that the page keeps its size when a drag switches the method.
  methodDetails: { minHeight: 60, justifyContent: "center" },
}));
