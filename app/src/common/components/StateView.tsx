import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../../app/theme/theme";
import { RADII } from "../../app/theme/tokens";
import { useIsShortScreen } from "../hooks/useIsShortScreen";
import { AppText } from "./AppText";
import { Button, type ButtonAction } from "./Button";
import { FannedPages } from "./FannedPages";
import { Icon, type IconName } from "./Icon";

const ICON_HALO_SIZE = 112;
const PAGES_HALO_SIZE = 184;
const SHORT_SCREEN_SCALE = 0.7;

interface StateViewProps {
  title: string;
  message?: string;
  /** Without it, the fanned pages are drawn in a larger halo. */
  icon?: IconName;
  action?: ButtonAction;
}

/** An empty, offline or error state that fills its parent. */
export function StateView({
  title,
  message,
  icon,
  action,
}: StateViewProps): ReactElement {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const haloSize =
    (icon ? ICON_HALO_SIZE : PAGES_HALO_SIZE) *
    (isShortScreen ? SHORT_SCREEN_SCALE : 1);
  return (
    <View style={styles.container}>
      <View style={[styles.halo, { width: haloSize, height: haloSize }]}>
        {icon ? (
          <Icon name={icon} size={haloSize * 0.43} color="primary" />
        ) : (
          <FannedPages width={haloSize * 0.76} />
        )}
      </View>
      <AppText
        role="heading"
        variant={isShortScreen ? "section" : "title"}
        align="center"
      >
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
    marginBottom: 10,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.tint,
  },
  message: { maxWidth: 320 },
  action: { marginTop: 10 },
}));
