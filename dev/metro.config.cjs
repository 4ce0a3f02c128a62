const config = require("../app/createMetroConfig.cjs")(__dirname);

async function loadSystemEndpoint() {
  const { tsImport } = await import("tsx/esm/api");
  const { createSystemEndpoint } = await tsImport(
    "./system/createSystemEndpoint.ts",
    __filename,
  );
  return createSystemEndpoint();
}

config.server.enhanceMiddleware = (serveBundle) => {
  let endpoint;
  return async (request, response, next) => {
    if (!request.url.startsWith("/system/"))
      return serveBundle(request, response, next);
    endpoint ??= loadSystemEndpoint();
    (await endpoint).handleRequest(request, response, next);
  };
};

module.exports = config;
