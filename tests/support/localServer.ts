import fs from "node:fs/promises";
import DNS from "dns2";
import { pino } from "pino";
import { getScratchPath } from "./getScratchPath";

const { CLASS, TYPE } = DNS.Packet;
const RCODE_NXDOMAIN = 3;
const ZONE = {
  "example.com": [
    { type: TYPE.A, address: "192.0.2.1" },
    { type: TYPE.AAAA, address: "2001:db8::1" },
    { type: TYPE.MX, exchange: "mail.example.com", priority: 10 },
    { type: TYPE.TXT, data: ["v=spf1 ", "-all"] },
    { type: TYPE.CNAME, domain: "example.net" },
    { type: TYPE.NS, ns: "ns1.example.com" },
  ],
  "xn--bcher-kva.example": [{ type: TYPE.A, address: "192.0.2.2" }],
};

/** A resolver on loopback that knows ZONE, and never answers for slow.example. */
async function startResolver() {
  const resolver = DNS.createUDPServer((request, send) => {
    const [{ name, type }] = request.questions;
    if (name === "slow.example") return;
    const response = DNS.Packet.createResponseFromRequest(request);
    if (!ZONE[name]) response.header.rcode = RCODE_NXDOMAIN;
    response.answers = (ZONE[name] ?? [])
      .filter((record) => record.type === type)
      .map((record) => ({ ...record, name, class: CLASS.IN, ttl: 300 }));
    send(response);
  });
  await resolver.listen(0, "127.0.0.1");
  return resolver;
}

/** A Playwright fixture: `startServer(environment)` runs the real server on loopback until the test ends. */
export const serverFixture = {
  // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern
  startServer: async ({}, use) => {
    const { parseConfig } = await import("../../server/src/config");
    const { startServer } = await import("../../server/src/startServer");
    const resolver = await startResolver();
    let server;
    await use(async (environment = {}) => {
      const workDirectory = await fs.mkdtemp(getScratchPath("work-"));
      const logLines = [];
      const config = parseConfig({
        HOST: "127.0.0.1",
        PORT: "0",
        DNS_RESOLVER: `127.0.0.1:${resolver.address().port}`,
        WORK_DIRECTORY: workDirectory,
        ...environment,
      });
      server = await startServer(
        config,
        pino({ base: null }, { write: (line) => logLines.push(line) }),
      );
      const url = `http://127.0.0.1:${server.port}`;
      return {
        ...server,
        url,
        logLines,
        listWorkFiles: () => fs.readdir(workDirectory),
        getJson: async (path, headers?) =>
          (await fetch(url + path, { headers })).json(),
        uploadFile(name, content, signal?) {
          const body = new FormData();
          body.append("file", new Blob([content]), name);
          return fetch(`${url}/convert`, { method: "POST", body, signal });
        },
      };
    });
    await server?.close();
    resolver.close();
  },
};
