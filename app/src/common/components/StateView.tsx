import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { createStylesHook } from "../../app/theme/theme";
import { RADII } from "../../app/theme/tokens";
import { AppText } from "./AppText";
import { Button, type ButtonAction } from "./Button";
import { Icon, type IconName } from "./Icon";

interface StateViewProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Drawn in a larger halo, instead of an icon. */
  illustration?: ReactNode;
  action?: ButtonAction;
}

/** An empty, offline or error state that fills its parent. */
export function StateView({
  title,
  message,
  icon,
  illustration,
  action,
}: StateViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.halo, !icon && styles.largeHalo]}>
        {icon ? <Icon name={icon} size={48} color="primary" /> : illustration}
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    padding: 16,
  },
  halo: {
    width: 112,
    height: 112,
    marginBottom: 10,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.tint,
  },
  largeHalo: { width: 184, height: 184 },
  message: { maxWidth: 320 },
  action: { marginTop: 10 },
}));
