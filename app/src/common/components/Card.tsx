import { Children, Fragment, isValidElement, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { Divider } from "react-native-paper";
import { createStylesHook } from "../../app/theme/theme";
import { RADII } from "../../app/theme/tokens";

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

/** A card with a divider between its children. */
export function ListCard({ children, ...viewProps }: ViewProps): ReactElement {
  return (
    <Card {...viewProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

/** One row of a virtualized list that looks like a ListCard. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: ViewProps & { isFirst: boolean; isLast: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Card
      style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}
    >
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: "hidden",
  },
  joinedAbove: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
