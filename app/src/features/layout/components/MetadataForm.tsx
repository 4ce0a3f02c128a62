import { getMetadataQuery } from "@sheaf/common/queries/layoutQueries";
import { useLayoutEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { CONTROL_HEIGHT, RADII } from "../../../app/theme/tokens";
import { ErrorView } from "../../../common/components/ErrorView";
import { Skeleton } from "../../../common/components/Skeleton";
import { useEngineQuery } from "../../../common/hooks/useEngineQuery";
import { OptionFields } from "../../tools/components/OptionFields";
import type { ToolViewProps } from "../../tools/ToolView";

/** The metadata fields, prefilled with the file's values. */
export function MetadataForm({
  tool,
  file,
  form,
  selection,
}: ToolViewProps): ReactElement {
  const {
    data: metadata,
    error,
    retry,
  } = useEngineQuery(getMetadataQuery, file, null);
  const { setValues } = form;
  useLayoutEffect(() => {
    if (metadata) setValues(metadata);
  }, [metadata, setValues]);

  if (error) return <ErrorView error={error} onRetry={retry} />;
  if (!metadata)
    return (
      <>
        {tool.fields.map(({ name }) => (
          <Skeleton key={name} style={styles.field} />
        ))}
      </>
    );
  return <OptionFields tool={tool} form={form} inputs={selection.inputs} />;
}

const styles = StyleSheet.create({
  field: { height: CONTROL_HEIGHT, marginTop: 24, borderRadius: RADII.badge },
});
