import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import "./index";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
}));
jest.mock("@sheaf/app/services/engine/loadEngineAsset", () => ({
  loadEngineAsset: async (assetName) => `file:///${assetName}`,
}));
jest.useFakeTimers();

test("on a phone, the entry point starts with the device services and no browser API", async () => {
  const [[Root]] = registerRootComponent.mock.calls;

  render(<Root />);

  expect(await screen.findByText("Merge")).toBeOnTheScreen();
});
