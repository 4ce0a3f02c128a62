import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Touchable } from "../../../common/components/Touchable";
import { ThumbnailImage } from "../../../common/previews/ThumbnailImage";

interface PictureChoiceProps {
  label: string;
  showsLabel?: boolean;
  /** Without it, the square is empty. */
  uri?: string;
  mimeType?: string;
  side: number;
  isSelected: boolean;
  onPress(): void;
}

/** A square thumbnail that is a radio button. */
export function PictureChoice({
  label,
  showsLabel,
  uri,
  mimeType,
  side,
  isSelected,
  onPress,
}: PictureChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.choice}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View
          style={[
            styles.square,
            !uri && styles.empty,
            { width: side, height: side },
          ]}
        >
          {uri ? <ThumbnailImage uri={uri} mimeType={mimeType} /> : null}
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
    overflow: "hidden",
    borderRadius: 12,
    backgroundColor: colors.surface,
  },
  empty: { backgroundColor: colors.skeleton },
}));
