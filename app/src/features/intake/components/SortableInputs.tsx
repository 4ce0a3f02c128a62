import type { InputFile } from "@sheaf/common/model/files";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from "../../../app/theme/tokens";
import { Icon } from "../../../common/components/Icon";
import { IconButton } from "../../../common/components/IconButton";
import { playHaptic } from "../../../common/haptics";
import type { InputSelection } from "../hooks/useInputList";
import { DragOutline } from "./DragOutline";
import { InputCard } from "./InputCard";
import { IntakeFailures } from "./IntakeFailures";
import { PendingFileCard } from "./PendingFileCard";

const ROW_GAP = 10;
/** They let a screen reader reorder without dragging. */
const MOVE_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

function SortableInput({
  file,
  selection: { inputs, list },
}: {
  file: InputFile;
  selection: InputSelection;
}): ReactElement {
  const { t } = useTranslation();
  const index = inputs.indexOf(file);

  return (
    <View>
      <InputCard file={file}>
        <IconButton
          icon="close"
          size={20}
          color="textSecondary"
          label={t("intake.removeFile", { fileName: file.name })}
          onPress={() => list.removeInput(file)}
        />
        <Sortable.Handle>
          <View
            accessible
            role="slider"
            aria-label={t("intake.moveFile", { fileName: file.name })}
            aria-valuemin={1}
            aria-valuemax={inputs.length}
            aria-valuenow={index + 1}
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              list.moveInput(
                file,
                nativeEvent.actionName === "increment" ? index + 1 : index - 1,
              )
            }
            style={styles.handle}
          >
            <Icon name="drag-horizontal-variant" color="textSecondary" />
          </View>
        </Sortable.Handle>
      </InputCard>
      <DragOutline />
    </View>
  );
}

/** A scrolling list of files that can be dragged into order. */
export function SortableInputs({
  selection,
}: {
  selection: InputSelection;
}): ReactElement {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <IntakeFailures failures={selection.failures} />
      <Sortable.Grid
        customHandle
        data={selection.inputs}
        renderItem={({ item }) => (
          <SortableInput file={item} selection={selection} />
        )}
        rowGap={ROW_GAP}
        scrollableRef={scrollViewRef}
        overDrag="vertical"
        dragActivationDelay={0}
        activeItemScale={1.03}
        inactiveItemOpacity={1}
        onDragStart={() => playHaptic("impact")}
        onOrderChange={() => playHaptic("tick")}
        onDragEnd={({ data }) => selection.list.reorderInputs(data)}
      />
      {selection.pendingImport && (
        <PendingFileCard {...selection.pendingImport} />
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  // The margins move inside, so that a dragged row can grow without being clipped.
  scrollView: { marginHorizontal: -SCREEN_MARGIN },
  content: { gap: ROW_GAP, paddingHorizontal: SCREEN_MARGIN },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
  },
});
