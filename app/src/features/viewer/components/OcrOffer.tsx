import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../common/components/AppText";
import { Button, type ButtonAction } from "../../../common/components/Button";
import { IconButton } from "../../../common/components/IconButton";
import { useOpenTool } from "../hooks/useOpenTool";
import type { ViewerProps } from "../services/Viewer";
import { FloatingCard } from "./FloatingCard";

interface OcrOfferProps extends ViewerProps {
  title: string;
  message: string;
  secondaryAction?: ButtonAction;
  onClose(): void;
}

export function OcrOffer({
  viewer,
  title,
  message,
  secondaryAction,
  onClose,
}: OcrOfferProps): ReactElement {
  const { t } = useTranslation();
  const openTool = useOpenTool(viewer);
  return (
    <FloatingCard role="status" aria-live="polite">
      <View style={styles.heading}>
        <View style={styles.texts}>
          <AppText variant="section">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t("common.close")}
          onPress={onClose}
        />
      </View>
      <View style={styles.buttons}>
        {secondaryAction && (
          <Button isCompact variant="tonal" {...secondaryAction} />
        )}
        <Button
          isCompact
          label={t("viewer.ocr.action")}
          onPress={() => openTool("ocr")}
          style={styles.primary}
        />
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    paddingLeft: 20,
    paddingRight: 6,
    paddingTop: 6,
  },
  texts: { flex: 1, gap: 2, paddingTop: 10 },
  buttons: { flexDirection: "row", gap: 8, padding: 14 },
  primary: { flex: 1 },
});
