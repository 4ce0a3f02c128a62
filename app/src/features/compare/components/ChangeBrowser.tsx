import { VERSIONS, type Versions } from "@sheaf/common/compare/Comparison";
import type { InputFile } from "@sheaf/common/model/files";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsWideScreen } from "../../../common/hooks/useIsWideScreen";
import type { LoadedComparison } from "../hooks/useComparison";
import { ChangeCard } from "./ChangeCard";
import { VersionPane } from "./VersionPane";

/** Makes body text legible on a phone. */
const MAX_STACKED_ZOOM = 1.8;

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
  const isWide = useIsWideScreen();
  const selectionProps = {
    changes: comparison.changes,
    changeIndex,
    onSelectChange: setChangeIndex,
  };
  return (
    <>
      {/* A new arrangement remounts the panes, so that they reveal the change again. */}
      <View
        key={String(isWide)}
        style={[styles.panes, isWide && styles.sideBySide]}
      >
        {VERSIONS.map((version) => (
          <VersionPane
            key={version}
            version={version}
            file={files[version]}
            pageSizes={comparison.pageSizes[version]}
            maxRevealZoom={isWide ? 1 : MAX_STACKED_ZOOM}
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
