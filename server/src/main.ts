import { pino } from "pino";
import { parseConfig } from "./config";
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
