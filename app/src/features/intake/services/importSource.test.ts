import { ToolError } from "@sheaf/common/errors/ToolError";
import { importSource } from "./importSource";
import { usePasswordPromptStore } from "./passwordPromptStore";

const intake = {
  importFile: (_source, { requestPassword }) =>
    requestPassword(new ToolError("PASSWORD_REQUIRED", "password is null")),
};

test("a prompt that replaces another file's prompt stays open", async () => {
  const firstImport = importSource(intake, { name: "A.pdf" }, {});

  void importSource(intake, { name: "B.pdf" }, {});

  await expect(firstImport).rejects.toMatchObject({ code: "CANCELLED" });
  expect(usePasswordPromptStore.getState().request.source.name).toBe("B.pdf");
});
