import * as Haptics from "expo-haptics";
import { Platform } from "react-native";
import { playHaptic } from "./haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

test("a tick uses the call that needs no permission on the platform", () => {
  playHaptic("tick");

  expect(
    Platform.select({
      android: Haptics.performAndroidHapticsAsync,
      ios: Haptics.selectionAsync,
    }),
  ).toHaveBeenCalledTimes(1);
});
