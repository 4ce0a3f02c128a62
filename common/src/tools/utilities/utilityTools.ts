import * as z from "zod";
import { colorSchema } from "../../color/colorSchema";
import {
  getContrastRatio,
  MIN_CONTRAST_RATIO,
} from "../../color/getContrastRatio";
import { ANY_MIME_TYPE, MIME_TYPES } from "../../mimeTypes";
import { canEncodeQrText, QR_BACKGROUND_COLOR } from "../../qr/qrCode";
import { defineTool, type ToolDefinition } from "../ToolDefinition";
import type { ToolId } from "../toolIds";

const NO_INPUTS = { inputTypes: [], minInputs: 0, maxInputs: 0 };
const QR_SIZE_RANGE = { min: 256, max: 2048 };
const QR_COLORS = ["#0f172a", "#4c1d95", "#1d4ed8", "#15803d"] as const;
const QR_FORMATS = ["png", "svg"] as const;

const qrOptionsSchema = z.object({
  text: z
    .string()
    .min(1, "QR_TEXT_EMPTY")
    .refine(canEncodeQrText, "QR_TEXT_TOO_LONG")
    .prefault(""),
  sizePixels: z
    .int()
    .min(QR_SIZE_RANGE.min)
    .max(QR_SIZE_RANGE.max)
    .default(1024),
  color: colorSchema
    .refine(
      (color) =>
        getContrastRatio(color, QR_BACKGROUND_COLOR) >= MIN_CONTRAST_RATIO,
      "QR_COLOR_TOO_LIGHT",
    )
    .default(QR_COLORS[0]),
  format: z.enum(QR_FORMATS).default("png"),
});

export type QrOptions = z.infer<typeof qrOptionsSchema>;

export const qrCodeTool = defineTool({
  ...NO_INPUTS,
  id: "qr-code",
  workerName: "qrCode",
  outputType: MIME_TYPES.png,
  optionsSchema: qrOptionsSchema,
  fields: [
    { kind: "color", name: "color", presets: QR_COLORS },
    {
      kind: "slider",
      name: "sizePixels",
      ...QR_SIZE_RANGE,
      step: 128,
      unit: "pixels",
    },
    { kind: "segments", name: "format", values: QR_FORMATS },
  ],
});

function defineUtility(
  id: ToolId,
  { remote }: { remote: boolean },
): ToolDefinition {
  return defineTool({
    ...NO_INPUTS,
    id,
    remote,
    workerName: null,
    outputType: MIME_TYPES.txt,
    optionsSchema: z.object({}),
  });
}

function defineRemoteConverter(
  id: ToolId,
  inputTypes: string[],
): ToolDefinition {
  const consentGiven = z
    .boolean()
    .default(false)
    .refine(Boolean, "CONSENT_REQUIRED");
  return defineTool({
    id,
    inputTypes,
    remote: true,
    workerName: null,
    optionsSchema: z.object({ consentGiven }),
    findIssues: (_options, [input]) =>
      input?.mimeType === MIME_TYPES.pdf
        ? [
            {
              optionName: "consentGiven",
              code: "ALREADY_PDF",
              message: "input needs no conversion",
              details: {},
            },
          ]
        : [],
  });
}

export const utilityTools: ToolDefinition[] = [
  qrCodeTool,
  defineUtility("unit-converter", { remote: false }),
  defineUtility("user-agent", { remote: false }),
  defineUtility("url-parser", { remote: false }),
  defineUtility("ip-location", { remote: true }),
  defineUtility("dns-lookup", { remote: true }),
  defineRemoteConverter("powerpoint-to-pdf", [MIME_TYPES.pptx, MIME_TYPES.ppt]),
  defineRemoteConverter("any-to-pdf", [ANY_MIME_TYPE]),
];
