import type { InputFile } from "@sheaf/common/model/files";
import type { PickedFile } from "../../../services/pickers/FilePicker";
import type { FileIntake, ImportOptions } from "./FileIntake";
import { closePasswordPrompt, promptForPassword } from "./passwordPromptStore";

/** A file that still needs intake, or one that another screen has open. */
export type FileSource = PickedFile | InputFile;

/** Imports a file with the password prompt. The caller must release the result. */
export async function importSource(
  intake: FileIntake,
  source: FileSource,
  options: Omit<ImportOptions, "requestPassword">,
): Promise<InputFile> {
  if ("id" in source) {
    intake.retainFile(source);
    return source;
  }
  const controller = new AbortController();
  const abortImport = (): void => controller.abort();
  if (options.signal?.aborted) abortImport();
  options.signal?.addEventListener("abort", abortImport);
  try {
    return await intake.importFile(source, {
      ...options,
      signal: controller.signal,
      requestPassword: (error) => promptForPassword(source, error, abortImport),
    });
  } finally {
    options.signal?.removeEventListener("abort", abortImport);
    closePasswordPrompt(source);
  }
}
