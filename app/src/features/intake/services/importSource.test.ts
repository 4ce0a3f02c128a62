import { ToolError } from "@sheaf/common/errors/ToolError";
import { importSource } from "./importSource";
import { usePasswordPromptStore } from "./passwordPromptStore";

const intake = {
  importFile: (_source, { requestPassword }) =>
    requestPassword(new ToolError("PASSWORD_REQUIRED", "password is null")),
};

beforeEach(() => usePasswordPromptStore.setState({ request: null }));

test("a prompt that replaces another file's prompt stays open", async () => {
  const firstImport = importSource(intake, { name: "A.pdf" }, {});

  void importSource(intake, { name: "B.pdf" }, {});

  await expect(firstImport).rejects.toMatchObject({ code: "CANCELLED" });
  expect(usePasswordPromptStore.getState().request.source.name).toBe("B.pdf");
});

test("Cancel aborts the check of a submitted password", () => {
  const importFile = jest.fn(intake.importFile);
  void importSource({ importFile }, { name: "A.pdf" }, {});
  usePasswordPromptStore.getState().request.submitPassword("secret");

  usePasswordPromptStore.getState().request.cancel();

  const [, { signal }] = importFile.mock.lastCall;
  expect(signal.aborted).toBe(true);
  expect(usePasswordPromptStore.getState().request).toBeNull();
});

test("a wrong password does not abort the import", () => {
  const importFile = jest.fn(intake.importFile);
  void importSource({ importFile }, { name: "A.pdf" }, {});
  usePasswordPromptStore.getState().request.submitPassword("wrong");
  const [, { signal, requestPassword }] = importFile.mock.lastCall;

  void requestPassword(new ToolError("WRONG_PASSWORD", "password is wrong"));

  expect(signal.aborted).toBe(false);
});
