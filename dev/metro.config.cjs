const { tsImport } = require("tsx/esm/api");

const config = require("../app/createMetroConfig.cjs")(__dirname);

config.server.enhanceMiddleware = (serveBundle) => {
  const endpoint = tsImport(
    "./system/createSystemEndpoint.ts",
    __filename,
  ).then(({ createSystemEndpoint }) => createSystemEndpoint());
  return async (request, response, next) =>
    (await endpoint).handleRequest(request, response, () =>
      serveBundle(request, response, next),
    );
};

module.exports = config;
