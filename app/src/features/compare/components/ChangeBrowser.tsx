import { VERSIONS, type Versions } from "@sheaf/common/compare/Comparison";
import type { InputFile } from "@sheaf/common/model/files";
import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MAX_CONTENT_WIDTH } from "../../../app/theme/tokens";
import type { LoadedComparison } from "../hooks/useComparison";
import { ChangeCard } from "./ChangeCard";
import { VersionPane } from "./VersionPane";

interface ChangeBrowserProps {
  files: Versions<InputFile>;
  comparison: LoadedComparison;
}

/** Both files, scrolled to the current change: stacked on a phone, side by side on a wide screen. */
export function ChangeBrowser({
  files,
  comparison,
}: ChangeBrowserProps): ReactElement {
  const [changeIndex, setChangeIndex] = useState(0);
  const isWide = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  const selectionProps = {
    changes: comparison.changes,
    changeIndex,
    onSelectChange: setChangeIndex,
  };
  return (
    <>
      <View style={[styles.panes, isWide && styles.sideBySide]}>
        {VERSIONS.map((version) => (
          <VersionPane
            key={version}
            version={version}
            file={files[version]}
            pageSizes={comparison.pageSizes[version]}
            {...selectionProps}
          />
        ))}
      </View>
      <ChangeCard {...selectionProps} />
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  sideBySide: { flexDirection: "row" },
});
