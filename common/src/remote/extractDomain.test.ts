import fc from "fast-check";
import { extractDomain } from "./extractDomain";

test("the domain is extracted from any URL or e-mail address", () => {
  const prefix = fc.constantFrom("", " ", "https://", "ana@", "ftp://ana:pw@");
  const suffix = fc.constantFrom("", ".", ":8080", "/a@b.org", "?q=1", "#top");
  fc.assert(
    fc.property(prefix, fc.domain(), suffix, (before, domain, after) => {
      expect(extractDomain(before + domain.toUpperCase() + after)).toBe(domain);
    }),
  );
});
