import { ToolError } from "@sheaf/common/errors/ToolError";
import cors from "cors";
import express, { type Express, type RequestHandler } from "express";
import { rateLimit } from "express-rate-limit";
import helmet from "helmet";
import type { Logger } from "pino";
import type { Config } from "./config";
import { createRequestLogger } from "./createRequestLogger";
import { createConvertHandler } from "./routes/convert";
import { createDnsHandler } from "./routes/dns";
import { sendIpLocation } from "./routes/ip";
import { sendError } from "./sendError";

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

function limitPerMinute(limit: number): RequestHandler {
  return rateLimit({
    limit,
    windowMs: 60_000,
    // These checks would print client addresses to the console.
    validate: false,
    handler: (_request, _response, next) =>
      next(
        new ToolError(
          "RATE_LIMITED",
          `request count exceeds ${limit} per minute`,
        ),
      ),
  });
}

export function createApp(config: Config, logger: Logger): Express {
  const limitLookups = limitPerMinute(config.LOOKUPS_PER_MINUTE);
  return express()
    .set("trust proxy", config.TRUSTED_PROXIES)
    .use(
      createRequestLogger(logger),
      helmet(),
      cors({ origin: [LOOPBACK_ORIGIN, ...config.CORS_ORIGINS] }),
    )
    .use((_request, response, next) => {
      response.set("Cache-Control", "no-store");
      next();
    })
    .get("/health", (_request, response) => response.json({ status: "ok" }))
    .get("/ip", limitLookups, sendIpLocation)
    .get("/dns", limitLookups, createDnsHandler(config))
    .post(
      "/convert",
      limitPerMinute(config.CONVERSIONS_PER_MINUTE),
      createConvertHandler(config),
    )
    .use(sendError);
}
