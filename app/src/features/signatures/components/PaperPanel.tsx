import type { ReactElement, ReactNode } from "react";
import { createStylesHook } from "../../../app/theme/theme";
import { Card } from "../../../common/components/Card";

/** A card that fills the pad and is white in both themes, since ink is dark. */
export function PaperPanel({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return <Card style={styles.paper}>{children}</Card>;
}

const useStyles = createStylesHook(({ colors }) => ({
  paper: { flex: 1, backgroundColor: colors.paper },
}));
