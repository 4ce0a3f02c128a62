import { pino } from "pino";
import { parseConfig } from "./config";
import { probeLibreOffice } from "./conversion/convertToPdf";
import { startServer } from "./startServer";

const config = parseConfig(process.env);
const logger = pino({ level: config.LOG_LEVEL, base: null });
const server = await startServer(config, logger);
logger.info({ port: server.port }, "listening");

for (const signal of ["SIGINT", "SIGTERM"]) {
  process.once(signal, () => {
    logger.info({ signal }, "finishing open requests");
    void server.close();
  });
}

if (!(await probeLibreOffice(config))) {
  logger.error(
    "soffice does not start under bwrap, so every conversion will fail: install LibreOffice and bubblewrap (see docs/server.md)",
  );
}
