import { Linter } from "eslint";
import path from "node:path";
import typescript from "typescript-eslint";
import { workletRule } from "./workletRule";

function listProblems(source) {
  const config = {
    files: ["**/*.ts"],
    languageOptions: { parser: typescript.parser },
    plugins: { sheaf: { rules: { worklets: workletRule } } },
    rules: { "sheaf/worklets": "error" },
  };
  return new Linter()
    .verify(source, config, path.resolve("app/src/example.ts"))
    .map(({ messageId }) => messageId);
}

test.each([
  [
    "a plain function in an animated style",
    "function getX() {} useAnimatedStyle(() => getX());",
    "notWorklet",
  ],
  [
    "a plain function in a gesture callback",
    "const save = () => {}; Gesture.Pan().minDistance(0).onEnd(() => save());",
    "notWorklet",
  ],
  [
    "a plain function from another file",
    'import { isAcceptedType } from "@sheaf/common/mimeTypes"; useDerivedValue(() => isAcceptedType());',
    "notWorklet",
  ],
  [
    "an import from a package without worklets",
    'import { PixelRatio } from "react-native"; useDerivedValue(() => PixelRatio.get());',
    "notWorklet",
  ],
  [
    "a worklet that is declared after its caller",
    'function getY() { "worklet"; getX(); } function getX() { "worklet"; }',
    "declaredLater",
  ],
  [
    "a constant in a default parameter",
    'const STEP = 1; function getX(step = STEP) { "worklet"; }',
    "defaultParameter",
  ],
  [
    "a class instance",
    "const cache = new Cache(); useDerivedValue(() => cache.size);",
    "classInstance",
  ],
])("%s is reported", (_title, source, messageId) => {
  expect(listProblems(source)).toEqual([messageId]);
});

test.each([
  [
    "a worklet from another file",
    'import { toPagePoint } from "./common/pageCanvas/viewport"; useDerivedValue(() => toPagePoint());',
  ],
  [
    "a plain function passed to scheduleOnRN",
    "function save() {} Gesture.Pan().onEnd(() => scheduleOnRN(save));",
  ],
  [
    "a plain function in a gesture with runOnJS",
    "function save() {} Gesture.Pan().runOnJS(true).onEnd(() => save());",
  ],
])("%s is accepted", (_title, source) => {
  expect(listProblems(source)).toEqual([]);
});
