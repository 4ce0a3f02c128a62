import type { IncomingMessage, ServerResponse } from "node:http";
import { json } from "node:stream/consumers";
import * as z from "zod";
import { ChromiumPrintEngine } from "./ChromiumPrintEngine";
import { convertImageBytes } from "./convertImageBytes";
import { SYSTEM_ROUTES } from "./systemRoutes";

const printSchema = z.object({ html: z.string() });
const convertImageSchema = z.object({
  base64: z.string(),
  format: z.enum(["jpg", "png", "webp"]),
  quality: z.number(),
});

interface SystemEndpoint {
  handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
    next: () => void,
  ): void;
  close(): Promise<void>;
}

/** Middleware that prints and converts pictures for the browser preview. It answers in base64. */
export function createSystemEndpoint(): SystemEndpoint {
  // Metro also listens on the local network, so posted HTML must be inert.
  const printEngine = new ChromiumPrintEngine({
    javaScriptEnabled: false,
    offline: true,
  });
  const handlers: Record<string, (body: unknown) => Promise<Buffer>> = {
    [SYSTEM_ROUTES.print]: (body) =>
      printEngine.printHtml(printSchema.parse(body).html),
    [SYSTEM_ROUTES.convertImage]: (body) => {
      const { base64, ...encoding } = convertImageSchema.parse(body);
      return convertImageBytes(Buffer.from(base64, "base64"), encoding);
    },
  };

  return {
    handleRequest(request, response, next) {
      const handleBody = handlers[request.url ?? ""];
      if (!handleBody) return next();
      json(request)
        .then(handleBody)
        .then(
          (bytes) => response.end(bytes.toString("base64")),
          (error: unknown) => response.writeHead(422).end(String(error)),
        );
    },
    close: () => printEngine.close(),
  };
}
