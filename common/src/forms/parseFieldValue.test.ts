import fc from "fast-check";
import { createTextArbitrary } from "../../../tests/support/arbitraries";
import { getOutcome } from "../../../tests/support/getOutcome";
import { parseFieldValue } from "./parseFieldValue";

const text = fc.oneof(
  fc.constantFrom("es", "Spain", "fr", "Off", ""),
  createTextArbitrary(["a", "😀", "\r", "\n"]),
);
const value = fc.oneof(text, fc.boolean(), fc.array(text, { maxLength: 3 }));
const field = fc
  .record({
    name: fc.constant("country"),
    kind: fc.constantFrom("text", "checkBox", "radioGroup", "dropDown", "list"),
    isMultiline: fc.boolean(),
    maxLength: fc.option(fc.nat(8)),
    allowsCustomText: fc.boolean(),
    options: fc.constant([
      { value: "es", label: "Spain" },
      { value: "fr", label: "France" },
    ]),
  })
  .map((field) => ({
    ...field,
    allowsCustomText: field.allowsCustomText && field.kind === "dropDown",
    allowsMultiple: field.kind === "list",
  }));

test("any value is accepted or refused with a field error", () => {
  fc.assert(
    fc.property(field, value, (field, value) => {
      expect([
        "parsed",
        "FIELD_VALUE_INVALID",
        "FIELD_VALUE_TOO_LONG",
      ]).toContain(getOutcome(() => parseFieldValue(field, value)));
    }),
  );
});

test("an accepted value does not change when it is parsed again", () => {
  fc.assert(
    fc.property(field, value, (field, value) => {
      fc.pre(getOutcome(() => parseFieldValue(field, value)) === "parsed");
      const parsed = parseFieldValue(field, value);

      expect(parseFieldValue(field, parsed)).toEqual(parsed);
    }),
  );
});
