import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useAppTheme } from "../../../app/theme/theme";
import { AppText } from "../../../common/components/AppText";
import { Button } from "../../../common/components/Button";
import { FieldMessage } from "../../../common/components/FieldMessage";
import { Icon } from "../../../common/components/Icon";
import type { TracedSignature } from "../hooks/useTracedSignature";
import { PaperPanel } from "./PaperPanel";
import { SignatureImage } from "./SignatureImage";

interface UploadPaneProps extends TracedSignature {
  color: string;
}

function Preview({ outline, color, isBusy }: UploadPaneProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (outline && !isBusy) {
    return (
      <View
        accessible
        role="img"
        aria-label={t("signatures.kinds.uploaded.name")}
        style={styles.preview}
      >
        <SignatureImage isCentered outline={outline} color={color} />
      </View>
    );
  }
  return (
    <View style={styles.preview}>
      {isBusy ? (
        <ActivityIndicator
          aria-hidden
          size="large"
          color={colors.primaryOnPaper}
        />
      ) : (
        <Icon name="signature-image" size={36} color="primaryOnPaper" />
      )}
      <AppText variant="caption" color="onPaper" align="center">
        {t(isBusy ? "signatures.tracing" : "signatures.uploadHint")}
      </AppText>
    </View>
  );
}

export function UploadPane(props: UploadPaneProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PaperPanel>
        <Preview {...props} />
      </PaperPanel>
      <FieldMessage error={props.error} />
      <View style={styles.sources}>
        {(["camera", "photos", "documents"] as const).map((kind) => (
          <Button
            key={kind}
            isCompact
            variant="tonal"
            label={t(`signatures.sources.${kind}`)}
            isDisabled={props.isBusy}
            onPress={() => props.pickPicture(kind)}
            style={styles.source}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    margin: 24,
  },
  sources: { flexDirection: "row", gap: 8 },
  source: { flexGrow: 1, paddingHorizontal: 8 },
});
