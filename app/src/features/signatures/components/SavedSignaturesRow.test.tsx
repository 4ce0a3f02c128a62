import { INK_COLORS } from "@sheaf/common/signatures/signaturePayload";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";
import { LIGHT_THEME } from "../../../app/theme/theme";
import { startTranslations } from "../../../app/translations";
import { saveSignature } from "../services/signatureStore";
import { SavedSignaturesRow } from "./SavedSignaturesRow";

jest.useFakeTimers();

test("deleting a signature in Settings updates the row's count", async () => {
  await startTranslations();
  const outline = { path: "M0 0L1 0L1 1Z", width: 1, height: 1 };
  saveSignature({
    kind: "drawn",
    typedText: null,
    font: null,
    color: INK_COLORS.blue,
    outline,
  });
  render(
    <PaperProvider theme={LIGHT_THEME}>
      <SavedSignaturesRow />
    </PaperProvider>,
  );
  fireEvent.press(await screen.findByText("1 of 5"));

  fireEvent.press(await screen.findByLabelText("Delete Drawn signature"));

  expect(
    screen.getByText("0 of 5", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
