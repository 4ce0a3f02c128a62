import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Icon } from "../../../common/components/Icon";
import { Touchable } from "../../../common/components/Touchable";
import { LocalImage } from "../../../common/previews/LocalImage";

interface PictureChoiceProps {
  label: string;
  showsLabel?: boolean;
  /** Without it, the square is empty. */
  uri?: string;
  side: number;
  isSelected: boolean;
  onPress(): void;
}

/** A square thumbnail that is a radio button. */
export function PictureChoice({
  label,
  showsLabel,
  uri,
  side,
  isSelected,
  onPress,
}: PictureChoiceProps): ReactElement {
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.choice}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.square, { width: side, height: side }]}>
          {hasFailed && <Icon name="image-off-outline" color="textSecondary" />}
          {uri && !hasFailed && (
            <LocalImage
              uri={uri}
              enforceEarlyResizing
              contentFit="cover"
              onError={() => setHasFailed(true)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </View>
      {showsLabel && (
        <AppText
          variant="tile"
          color={isSelected ? "primary" : "textSecondary"}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  choice: { alignItems: "center", gap: 4 },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.card,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.primary },
  square: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: 12,
    backgroundColor: colors.surface,
  },
}));
