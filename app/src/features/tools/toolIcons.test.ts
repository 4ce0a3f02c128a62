import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";
import { TOOL_IDS } from "@sheaf/common/tools/toolIds";
import { TOOL_ICONS } from "./toolIcons";

test("every tool has an icon that the icon font contains", () => {
  expect(TOOL_IDS.filter((toolId) => !(TOOL_ICONS[toolId] in glyphs))).toEqual(
    [],
  );
});
