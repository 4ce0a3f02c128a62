import AsyncStorage from "@react-native-async-storage/async-storage";
import { INK_COLORS } from "@sheaf/common/signatures/signaturePayload";
import { setImmediate } from "node:timers/promises";
import { useSnackbarStore } from "../../../common/snackbar/snackbarStore";
import {
  deleteSignature,
  saveSignature,
  selectCurrentSignature,
  useSignatureStore,
} from "./signatureStore";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);

function createDraft(typedText) {
  const outline = { path: "M0 0L1 0L1 1Z", width: 1, height: 1 };
  return {
    kind: "typed",
    typedText,
    font: "caveat",
    color: INK_COLORS.blue,
    outline,
  };
}

const getSignatures = () => useSignatureStore.getState().signatures;
const getSavedTexts = () =>
  getSignatures()
    .map(({ typedText }) => typedText)
    .join("");

beforeEach(() => {
  useSignatureStore.setState({ signatures: [] });
  for (const text of "ABCDE") saveSignature(createDraft(text));
});

test("the newest signature is the one that a tap adds", () => {
  expect(selectCurrentSignature(useSignatureStore.getState()).typedText).toBe(
    "E",
  );
});

test("a sixth signature is refused, and the five stay", () => {
  expect(saveSignature(createDraft("F"))).toBe(false);
  expect(getSavedTexts()).toBe("ABCDE");
});

test("a sixth signature replaces the chosen one", () => {
  saveSignature(createDraft("F"), getSignatures()[1].id);

  expect(getSavedTexts()).toBe("ACDEF");
});

test("a deleted signature can be restored", () => {
  const restoreSignature = deleteSignature(getSignatures()[4]);
  expect(getSavedTexts()).toBe("ABCD");

  restoreSignature();

  expect(getSavedTexts()).toBe("ABCDE");
});

test("one unreadable record does not discard the others", async () => {
  const stored = JSON.parse(await AsyncStorage.getItem("signatures"));
  stored.state.signatures[2].outline = null;
  await AsyncStorage.setItem("signatures", JSON.stringify(stored));

  await useSignatureStore.persist.rehydrate();

  expect(getSavedTexts()).toBe("ABDE");
});

test("a signature that cannot be stored is reported", async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk is full"));

  saveSignature(createDraft("F"), getSignatures()[0].id);
  await setImmediate();

  expect(useSnackbarStore.getState().messageCount).toBe(1);
});
