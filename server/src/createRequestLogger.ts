import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the matched route and the error code. URLs and error messages can name a user's domain or file. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on("close", () =>
      logger.info({
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.headersSent ? response.statusCode : null,
        errorCode: response.locals.errorCode,
        durationMs: Math.round(performance.now() - startTime),
      }),
    );
    next();
  };
}
