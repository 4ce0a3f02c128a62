import type { SignatureFont } from "@sheaf/common/queries/signatureQueries";
import { SIGNATURE_FONT_FAMILIES } from "@sheaf/common/text/textStyle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { Icon } from "../../../common/components/Icon";
import { Skeleton } from "../../../common/components/Skeleton";
import { TextField } from "../../../common/components/TextField";
import { Touchable } from "../../../common/components/Touchable";
import type { TypedSignature } from "../hooks/useTypedSignature";
import { SignatureImage } from "./SignatureImage";

const MAX_NAME_LENGTH = 60;

interface TypePaneProps extends TypedSignature {
  color: string;
}

export function TypePane(props: TypePaneProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderFontChoice(font: SignatureFont): ReactElement {
    const isSelected = font === props.font;
    const variant = props.variants.find((candidate) => candidate.font === font);
    return (
      <Touchable
        key={font}
        role="radio"
        aria-checked={isSelected}
        aria-label={t(`signatures.fonts.${font}`)}
        onPress={() => props.setFont(font)}
        style={[styles.choice, isSelected && styles.selected]}
      >
        <View style={[styles.sample, !props.text.trim() && styles.placeholder]}>
          {variant && (
            <SignatureImage outline={variant.outline} color={props.color} />
          )}
          {!variant && !props.error && <Skeleton style={styles.skeleton} />}
        </View>
        <Icon
          name={isSelected ? "record-circle" : "circle-outline"}
          color={isSelected ? "primaryOnPaper" : "textSecondary"}
        />
      </Touchable>
    );
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.stack}
    >
      <TextField
        isLabelHidden
        autoFocus={props.text === ""}
        label={t("signatures.nameLabel")}
        placeholder={t("signatures.nameLabel")}
        value={props.text}
        error={props.error}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={props.setText}
      />
      <View
        role="radiogroup"
        aria-label={t("signatures.style")}
        style={styles.stack}
      >
        {SIGNATURE_FONT_FAMILIES.map(renderFontChoice)}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stack: { gap: 10 },
  choice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: 13,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  selected: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  sample: { flex: 1, height: 38 },
  placeholder: { opacity: 0.35 },
  skeleton: { flex: 1, width: "60%" },
}));
