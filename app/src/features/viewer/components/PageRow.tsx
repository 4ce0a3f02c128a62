import type { ReactElement, ReactNode } from "react";
import { createStylesHook } from "../../../app/theme/theme";
import { CONTROL_HEIGHT } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { CardSegment } from "../../../common/components/Card";
import { Touchable } from "../../../common/components/Touchable";

interface PageRowProps {
  /** Undefined for a row that leads nowhere. */
  pageIndex: number | undefined;
  rowIndex: number;
  rowCount: number;
  isCurrent: boolean;
  onPress(): void;
  children: ReactNode;
}

/** A bookmark or a search result, with the number of its page. */
export function PageRow({
  pageIndex,
  rowIndex,
  rowCount,
  isCurrent,
  onPress,
  children,
}: PageRowProps): ReactElement {
  const styles = useStyles();
  return (
    <CardSegment isFirst={rowIndex === 0} isLast={rowIndex === rowCount - 1}>
      <Touchable
        disabled={pageIndex === undefined}
        onPress={() => onPress()}
        style={[styles.row, isCurrent && styles.current]}
      >
        {children}
        {pageIndex !== undefined && (
          <AppText
            variant="label"
            color={isCurrent ? "primary" : "textSecondary"}
          >
            {pageIndex + 1}
          </AppText>
        )}
      </Touchable>
    </CardSegment>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  current: { backgroundColor: colors.tint },
}));
