import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { getTool } from "@sheaf/common/tools/catalog";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useKeyboardState } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { getAnimatedStyle } from "react-native-reanimated";
import { createMemoryFileStorage } from "../../../../../tests/support/memoryFileStorage";
import {
  createAppServices,
  ServicesContext,
} from "../../../app/ServicesContext";
import { startTranslations } from "../../../app/translations";
import { findDraft, setListedDraft } from "../drafts/draftsStore";
import { createObject } from "../model/EditorObject";
import { EditorScreen } from "./EditorScreen";

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const FILE = { id: "file", name: "Form.pdf", sizeBytes: 1 };
const CANVAS_SIZE = { width: 390, height: 700 };
const KEYBOARD_HEIGHT = 340;
const QUERY_RESULTS = {
  getPageSizes: [{ width: 612, height: 792 }],
  getForm: { fields: [] },
  renderPage: { fileId: "page.jpg", width: 1, height: 1 },
  layoutText: { path: "M0 0", width: 30, height: 14, missingCharacters: [] },
};

async function renderEditor(file, queryResults = QUERY_RESULTS) {
  const rect = { x: 500, y: 770, w: 30, h: 14 };
  const objects = [
    createObject({ type: "text", page: 1, rect, payload: { text: "Zofia" } }),
  ];
  setListedDraft("draft", {
    id: "draft",
    fileName: file.name,
    sizeBytes: 1,
    pictures: [],
    objects,
  });
  const services = createAppServices({
    files: createMemoryFileStorage(),
    loadEngineAsset: async (assetName) => `file:///${assetName}`,
  });
  services.engine.runQuery = async ({ queryName }) => queryResults[queryName];
  await startTranslations();
  render(
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <PaperProvider>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Tool">
                {() => (
                  <EditorScreen
                    tool={getTool("edit")}
                    file={file}
                    params={{ draftId: "draft" }}
                  />
                )}
              </Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </PaperProvider>
      </GestureHandlerRootView>
    </ServicesContext>,
  );
  const canvas = await screen.findByTestId("page-canvas");
  await act(async () =>
    fireEvent(canvas, "layout", { nativeEvent: { layout: CANVAS_SIZE } }),
  );
}

test("text at the foot of the last page moves above the keyboard while it is edited", async () => {
  useKeyboardState.mockImplementation((select) =>
    select({ height: KEYBOARD_HEIGHT }),
  );
  await renderEditor(FILE);

  await act(async () =>
    screen.getByLabelText("Text: Zofia").props.onAccessibilityAction(),
  );
  fireEvent.press(screen.getByLabelText("Edit text"));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  const [, { translateY }] = getAnimatedStyle(
    screen.getByTestId("page-anchor"),
  ).transform;
  expect(screen.getByLabelText("Text on the page")).toHaveDisplayValue("Zofia");
  expect(translateY).toBeGreaterThan(0);
  expect(translateY).toBeLessThan(CANVAS_SIZE.height - KEYBOARD_HEIGHT - 100);
});

test("typed text reaches the draft before the engine has measured it", async () => {
  await renderEditor(FILE, {
    ...QUERY_RESULTS,
    layoutText: new Promise(() => undefined),
  });
  await act(async () =>
    screen.getByLabelText("Text: Zofia").props.onAccessibilityAction(),
  );
  fireEvent.press(screen.getByLabelText("Edit text"));

  await act(async () =>
    fireEvent.changeText(screen.getByLabelText("Text on the page"), "Zofia W"),
  );

  expect(findDraft("draft").objects).toMatchObject([
    { payload: { text: "Zofia W" } },
  ]);
});

test("White-out asks before it is used on a digitally signed file", async () => {
  await renderEditor({ ...FILE, hasDigitalSignature: true });
  const whiteoutButton = screen.getByRole("switch", { name: "White-out" });

  fireEvent.press(whiteoutButton);
  expect(whiteoutButton).not.toBeChecked();

  fireEvent.press(await screen.findByText("Edit anyway"));
  expect(whiteoutButton).toBeChecked();
});
