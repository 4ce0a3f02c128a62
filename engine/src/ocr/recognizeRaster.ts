import type { OcrLanguageChoice } from "@sheaf/common/text/ocrLanguages";
import type { Raster } from "../messaging/Raster";
import { createPoolClient } from "../worker/remoteClients";
import type { TaskContext } from "../worker/TaskContext";
import type { Recognition } from "./Recognition";
import type * as recognizer from "./recognizeText";

const callRecognizer = createPoolClient<typeof recognizer>("recognizer");

/** Reads the text of a raster at any rotation, in a pool worker. Positions are in its pixels. */
export function recognizeRaster(
  raster: Raster,
  language: OcrLanguageChoice,
  context: TaskContext,
): Promise<Recognition> {
  return callRecognizer("recognizeText", { raster, language }, context);
}
