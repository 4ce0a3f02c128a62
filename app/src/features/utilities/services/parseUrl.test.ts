import fc from "fast-check";
import { createTextArbitrary } from "../../../../../tests/support/arbitraries";
import { parseUrl } from "./parseUrl";

test.each([
  ["tel:112", { protocol: "tel", path: "112" }],
  [
    "https://ana@Example.com:8443/a%20b?q=1#top",
    {
      protocol: "https",
      username: "ana",
      host: "example.com",
      port: "8443",
      path: "/a b",
      hash: "top",
    },
  ],
  [
    "example.com/menu",
    {
      protocol: "https",
      host: "example.com",
      port: "443",
      isDefaultPort: true,
    },
  ],
  ["localhost:3000/x", { host: "localhost", port: "3000" }],
  ["http://[2001:db8::1]:8080/", { host: "[2001:db8::1]", port: "8080" }],
  [
    "mailto:ana@example.com",
    { protocol: "mailto", host: "", path: "ana@example.com" },
  ],
  ["example.com/100%?a=50%", { path: "/100%", queryPairs: [["a", "50%"]] }],
])("%j has the expected parts", (text, expected) => {
  expect(parseUrl(text)).toMatchObject(expected);
});

test("repeated and encoded query pairs are decoded in order", () => {
  expect(
    parseUrl("example.com?tag=a+b&tag=caf%C3%A9%26&empty").queryPairs,
  ).toEqual([
    ["tag", "a b"],
    ["tag", "café&"],
    ["empty", ""],
  ]);
});

test.each(["", "two words", "https://example.com:99999"])(
  "%j is not a URL",
  (text) => {
    expect(parseUrl(text)).toBeNull();
  },
);

test("the host and query pairs of any URL survive parsing", () => {
  const pairs = fc.array(
    fc.tuple(fc.fullUnicodeString({ minLength: 1 }), fc.fullUnicodeString()),
  );
  fc.assert(
    fc.property(fc.domain(), pairs, (host, queryPairs) => {
      const query = queryPairs
        .map((pair) => pair.map(encodeURIComponent).join("="))
        .join("&");

      expect(parseUrl(`${host}/?${query}`)).toMatchObject({ host, queryPairs });
    }),
  );
});

test("no text makes the parser throw", () => {
  const text = createTextArbitrary([
    "https:",
    "//",
    "%E9",
    "xn--",
    ..."a1é.:/?#@%[] ",
  ]);
  fc.assert(
    fc.property(text, (value) => {
      expect(() => parseUrl(value)).not.toThrow();
    }),
  );
});
