import { render, screen } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { AppState } from "react-native";
import { createRootComponent } from "./createRootComponent";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));
jest.mock("./App", () => ({ App: "App" }));

beforeEach(() => void jest.clearAllMocks());

function remountRoot(appState) {
  const Root = createRootComponent({});
  render(<Root />).unmount();
  AppState.currentState = appState;
  render(<Root />);
}

test("the first mount renders the app", () => {
  const Root = createRootComponent({});

  render(<Root />).rerender(<Root />);

  expect(screen.toJSON().type).toBe("App");
});

test("a mount in a recreated Activity reloads the runtime", () => {
  remountRoot("active");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("the reload waits until the Activity has resumed", () => {
  remountRoot("background");
  expect(reloadAppAsync).not.toHaveBeenCalled();
  const [, onChange] = AppState.addEventListener.mock.lastCall;

  AppState.currentState = "active";
  onChange("active");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
