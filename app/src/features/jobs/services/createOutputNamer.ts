import type { OutputProperties } from "@sheaf/common/bridge/protocol";
import {
  FileNameAllocator,
  sanitizeBaseName,
  splitFileName,
} from "@sheaf/common/model/fileNames";

const MAX_SOURCE_NAME_BYTES = 130;
const MAX_LABEL_BYTES = 90;

/**
 * Returns a function that names each output `Input (label).ext`. The label
 * defaults to `nameSuffix`, which is the whole name for a tool with no input.
 */
export function createOutputNamer(
  inputNames: readonly string[],
  nameSuffix: string,
): (output: OutputProperties) => string {
  const allocator = new FileNameAllocator();
  return ({ extension, label = nameSuffix, inputIndex = 0 }) => {
    const inputName = inputNames[inputIndex];
    const safeLabel = sanitizeBaseName(label, MAX_LABEL_BYTES);
    if (inputName === undefined)
      return allocator.allocateName(`${safeLabel}.${extension}`);

    const baseName = sanitizeBaseName(
      splitFileName(inputName).baseName,
      MAX_SOURCE_NAME_BYTES,
    );
    const suffix = ` (${safeLabel})`;
    const needsSuffix = label !== "" && !baseName.endsWith(suffix);
    return allocator.allocateName(
      `${baseName}${needsSuffix ? suffix : ""}.${extension}`,
    );
  };
}
