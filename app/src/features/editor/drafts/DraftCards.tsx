import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppNavigation } from "../../../app/navigation/routes";
import { useServices } from "../../../app/ServicesContext";
import { createStylesHook } from "../../../app/theme/theme";
import { AppText } from "../../../common/components/AppText";
import { Card } from "../../../common/components/Card";
import { Icon } from "../../../common/components/Icon";
import { IconBadge } from "../../../common/components/IconBadge";
import { Touchable } from "../../../common/components/Touchable";
import { useIsNarrowScreen } from "../../../common/hooks/useIsNarrowScreen";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";
import { SwipeToDelete } from "../../files/components/SwipeToDelete";
import { openTool } from "../../tools/services/openTool";
import { DOCUMENT_NAME, getDraftUri, type DraftRecord } from "./draftRecords";
import { deleteDraft, setListedDraft, useDraftsStore } from "./draftsStore";

function DraftCard({ draft }: { draft: DraftRecord }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = useServices();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowScreen();
  const { id, toolId, fileName, sizeBytes, objects } = draft;

  function continueDraft(): void {
    const source = {
      uri: getDraftUri(files, id, DOCUMENT_NAME),
      name: fileName,
      sizeBytes,
      isTemporaryCopy: false,
    };
    openTool(navigation, { toolId, sources: [source], draftId: id });
  }

  function discardDraft(): void {
    setListedDraft(id, null);
    showSnackbar({
      text: t("editor.draft.discarded"),
      action: {
        label: t("editor.undo"),
        onPress: () => setListedDraft(id, draft),
      },
      onExpire: () =>
        void deleteDraft(files, id).catch(() => setListedDraft(id, draft)),
    });
  }

  return (
    <Card style={styles.card}>
      <SwipeToDelete onDelete={discardDraft}>
        <Touchable onPress={continueDraft} style={styles.row}>
          <IconBadge icon="file-edit-outline" />
          <View style={styles.labels}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {fileName}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t("editor.draft.editCount", { count: objects.length })}
            </AppText>
          </View>
          {isNarrow ? (
            <Icon name="chevron-right" color="primary" />
          ) : (
            <AppText variant="label" color="primary">
              {t("editor.draft.continue")}
            </AppText>
          )}
        </Touchable>
      </SwipeToDelete>
    </Card>
  );
}

/** Offers to continue the most recent drafts. */
export function DraftCards({
  maxCount,
}: {
  maxCount?: number;
}): ReactElement | null {
  const styles = useStyles();
  const drafts = useDraftsStore((state) => state.drafts);
  if (drafts.length === 0) return null;
  return (
    <View style={styles.cards}>
      {drafts.slice(0, maxCount).map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cards: { gap: 8 },
  card: { borderColor: colors.primaryContainer },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 14,
    backgroundColor: colors.tint,
  },
  labels: { flex: 1 },
}));
