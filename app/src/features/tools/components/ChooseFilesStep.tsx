import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Button } from "../../../common/components/Button";
import { FannedPages } from "../../../common/components/FannedPages";
import { PrivacyNote } from "../../../common/components/PrivacyNote";
import { Screen } from "../../../common/components/Screen";
import { Skeleton } from "../../../common/components/Skeleton";
import { Touchable } from "../../../common/components/Touchable";
import { IntakeFailures } from "../../intake/components/IntakeFailures";
import { PendingFileCard } from "../../intake/components/PendingFileCard";
import { describeInputs } from "../services/describeInputs";
import { getPickerKind } from "../services/getPickerKind";
import type { ToolViewProps } from "../ToolView";
import { ToolHeader, ToolHeading } from "./ToolHeader";

const MAX_ILLUSTRATION_WIDTH = 240;

/** The Tool screen before it has a file. */
export function ChooseFilesStep({
  tool,
  selection,
}: Pick<ToolViewProps, "tool" | "selection">): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { pendingImport, failures, pickFiles } = selection;
  const pickerKind = getPickerKind(tool);
  const { title, caption } = describeInputs(t, tool);
  const count = tool.maxInputs;

  const footer = (
    <>
      {!tool.remote && <PrivacyNote fileCount={count} />}
      {pickerKind === "photos" && (
        <Button
          icon="image-multiple-outline"
          label={t("tool.choosePhoto", { count })}
          isDisabled={pendingImport !== null}
          onPress={() => pickFiles("photos")}
        />
      )}
      <Button
        variant={pickerKind === "photos" ? "tonal" : "primary"}
        icon="folder-open-outline"
        label={t("tool.chooseFile", { count })}
        isDisabled={pendingImport !== null}
        onPress={() => pickFiles("documents")}
      />
    </>
  );

  return (
    <Screen header={<ToolHeader tool={tool} />} footer={footer}>
      <ToolHeading tool={tool} />
      <IntakeFailures failures={failures} />
      {pendingImport ? (
        <>
          <PendingFileCard {...pendingImport} />
          <Skeleton style={styles.formSkeleton} />
        </>
      ) : (
        <Touchable
          aria-label={title}
          onPress={() => pickFiles(pickerKind)}
          style={styles.dropZone}
        >
          <FannedPages width={Math.min(height / 5, MAX_ILLUSTRATION_WIDTH)} />
          <AppText variant="section" align="center">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {caption}
          </AppText>
        </Touchable>
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dropZone: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: 20,
    borderRadius: RADII.sheet,
    backgroundColor: colors.tint,
  },
  formSkeleton: { height: 160, borderRadius: RADII.card },
}));
