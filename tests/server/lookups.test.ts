import { test as base, expect } from "@playwright/test";
import { parseConfig } from "../../server/src/config";
import { serverFixture } from "../support/localServer";

const test = base.extend(serverFixture);
// Only looked up in the bundled database: it is the University of Oslo's network.
const OSLO_ADDRESS = "129.240.0.1";

for (const [type, data] of Object.entries({
  A: "192.0.2.1",
  AAAA: "2001:db8::1",
  MX: "10 mail.example.com",
  TXT: "v=spf1 -all",
  CNAME: "example.net",
  NS: "ns1.example.com",
})) {
  test(`a ${type} record has its data and TTL`, async ({ startServer }) => {
    const { getJson } = await startServer();

    expect(await getJson(`/dns?domain=example.com&type=${type}`)).toEqual([
      { name: "example.com", type, ttl: 300, data },
    ]);
  });
}

test("a pasted URL with an international name resolves", async ({
  startServer,
}) => {
  const { getJson } = await startServer();

  expect(
    await getJson(
      `/dns?domain=${encodeURIComponent("https://Bücher.example:8080/a?b")}`,
    ),
  ).toMatchObject([{ data: "192.0.2.2" }]);
});

for (const domain of ["missing.example", "not a domain"]) {
  test(`"${domain}" has no records`, async ({ startServer }) => {
    const { getJson } = await startServer();

    expect(await getJson(`/dns?domain=${domain}`)).toEqual([]);
  });
}

test("a resolver that does not answer gives DNS_FAILED", async ({
  startServer,
}) => {
  const { getJson } = await startServer({ DNS_TIMEOUT_MS: "50" });

  expect(await getJson("/dns?domain=slow.example")).toMatchObject({
    code: "DNS_FAILED",
  });
});

test("an address forwarded by a trusted proxy is located", async ({
  startServer,
}) => {
  const { getJson } = await startServer({ TRUSTED_PROXIES: "127.0.0.1" });

  expect(await getJson("/ip", { "X-Forwarded-For": OSLO_ADDRESS })).toEqual({
    ip: OSLO_ADDRESS,
    city: "Oslo",
    country: "NO",
  });
});

test("a forwarded address is ignored by default", async ({ startServer }) => {
  const { getJson } = await startServer();

  expect(await getJson("/ip", { "X-Forwarded-For": OSLO_ADDRESS })).toEqual({
    ip: "127.0.0.1",
    city: null,
    country: null,
  });
});

test("a lookup over the rate limit is refused while the health check still answers", async ({
  startServer,
}) => {
  const { getJson } = await startServer({ LOOKUPS_PER_MINUTE: "1" });
  await getJson("/ip");

  expect(await getJson("/ip")).toMatchObject({ code: "RATE_LIMITED" });
  expect(await getJson("/health")).toEqual({ status: "ok" });
});

test("the log has no file name, domain or address", async ({ startServer }) => {
  const { getJson, uploadFile, logLines } = await startServer();

  await getJson("/dns?domain=example.com");
  await uploadFile("Salaries.pptx", "damaged");

  await expect.poll(() => logLines).toHaveLength(2);
  expect(logLines.join()).not.toMatch(/example|Salaries|127\.0/);
});

test("an invalid environment variable is named", () => {
  expect(() => parseConfig({ PORT: "eighty" })).toThrow("PORT");
});
