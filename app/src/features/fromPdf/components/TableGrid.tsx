import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { TEXT_VARIANTS } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";

/** Gives an empty cell the height of the others. */
const NO_BREAK_SPACE = "\u00a0";

interface TableGridProps {
  /** The first row is the header, which is aligned like the row below it. */
  rows: { text: ReactNode; isNumber?: boolean }[][];
}

/** Laid out by column, so that each is as wide as its longest text. */
export function TableGrid({ rows }: TableGridProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grid}>
      {rows[0]?.map((_, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {rows.map(({ [columnIndex]: cell }, rowIndex) => (
            <View
              key={rowIndex}
              style={[
                styles.cell,
                rowIndex === 0 ? styles.headerCell : styles.bodyCell,
              ]}
            >
              <AppText
                variant={rowIndex === 0 ? "label" : "caption"}
                align={
                  (rowIndex === 0 ? rows[1]?.[columnIndex] : cell)?.isNumber
                    ? "right"
                    : "left"
                }
                numberOfLines={1}
                style={styles.text}
              >
                {cell?.text || NO_BREAK_SPACE}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexGrow: 1, gap: 1, backgroundColor: colors.border },
  column: { flexGrow: 1, gap: 1 },
  cell: { paddingHorizontal: 12, paddingVertical: 7 },
  headerCell: { backgroundColor: colors.tint },
  bodyCell: { backgroundColor: colors.surface },
  // The line height fits nested body text, so that all cells are equally tall.
  text: {
    lineHeight: TEXT_VARIANTS.body.lineHeight,
    fontVariant: ["tabular-nums"],
  },
}));
