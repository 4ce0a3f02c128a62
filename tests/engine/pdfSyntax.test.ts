import { expect, test } from "@playwright/test";
import { concatBytes } from "@sheaf/engine/bytes/concatBytes";
import { scanObjects } from "@sheaf/engine/operations/repair/scanObjects";
import { prunePageResources } from "@sheaf/engine/pdf/assembly/pruneResources";
import { findTextEntries } from "@sheaf/engine/pdf/content/findTextEntries";
import { scanObject } from "@sheaf/engine/pdf/objects/scanObject";
import { ENTRY_TYPES } from "@sheaf/engine/pdf/syntax/crossReferences";
import { FileSerializer } from "@sheaf/engine/pdf/syntax/FileSerializer";
import { formatName } from "@sheaf/engine/pdf/syntax/formatTokens";
import { parseFile } from "@sheaf/engine/pdf/syntax/parseFile";
import {
  createDictionary,
  Dictionary,
  Stream,
  toIndirectObject,
} from "@sheaf/engine/pdf/syntax/values";
import fc from "fast-check";
import { PDFDocument } from "pdf-lib";
import {
  createMutationArbitrary,
  createTextArbitrary,
} from "../support/arbitraries";
import { getOutcome } from "../support/getOutcome";
import "../support/seedProperties.cjs";

async function createFile(useObjectStreams) {
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const text of ["one", "two"]) document.addPage().drawText(text);
  return document.save({ useObjectStreams });
}

function serializeFile(file) {
  const serializer = new FileSerializer({
    ...file,
    substituteObject: (object) => object,
  });
  return concatBytes([...serializer.generateChunks()]);
}

test("the data of any streams survives serializing and parsing", () => {
  const data = createTextArbitrary([
    "endstream",
    "endobj",
    "startxref 1",
    "\r",
    "\n",
    "\xff",
  ]).map((text) => new Uint8Array(Buffer.from(text, "latin1")));
  fc.assert(
    fc.property(fc.array(data), (expected) => {
      const Streams = expected.map((bytes) =>
        toIndirectObject(new Stream(new Dictionary(), bytes)),
      );
      const trailer = createDictionary({ Streams });

      const parsed = parseFile(serializeFile({ version: "1.7", trailer }));

      expect(
        parsed.trailer
          .getArray("Streams")
          .map(({ value }) => value.storedBytes),
      ).toEqual(expected);
    }),
  );
});

for (const useObjectStreams of [false, true])
  test(`any corrupted file is read or reported, with useObjectStreams ${useObjectStreams}`, async () => {
    const mutation = createMutationArbitrary(
      await createFile(useObjectStreams),
    );
    fc.assert(
      fc.property(mutation, (bytes) => {
        expect(["parsed", "CORRUPT_FILE"]).toContain(
          getOutcome(() => serializeFile(parseFile(bytes))),
        );
      }),
    );
  });

test("every object is recovered, whatever bytes lie between the objects", () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array()), (gaps) => {
      const parts = gaps.flatMap((gap, index) => [
        gap,
        Buffer.from(`\n${index + 1} 0 obj <</Index ${index}>> endobj\n`),
      ]);

      const objects = scanObjects(Buffer.concat(parts));

      expect(objects.map(({ value }) => value.getNumber("Index"))).toEqual([
        ...gaps.keys(),
      ]);
    }),
  );
});

function formatReferences(numbers) {
  return numbers.map((objectNumber) => `${objectNumber} 0 R`).join(" ");
}

test("scanObject lists every reference, and none that is only the text of a string", () => {
  const objectNumbers = fc.array(fc.integer({ min: 1, max: 99_999 }));
  fc.assert(
    fc.property(objectNumbers, objectNumbers, (expected, quoted) => {
      const bytes = Buffer.from(
        `<</Title(${formatReferences(quoted)})/Kids[${formatReferences(expected)}]>>`,
      );

      const object = scanObject(bytes, 1, [ENTRY_TYPES.compressed, 2, 0]);

      expect(object.references).toEqual(expected);
    }),
  );
});

test("no shown text is taken for an entry, or hides the one after it", () => {
  fc.assert(
    fc.property(
      createTextArbitrary(["P/E (ratio)", "R/T <5", "\\(", " "]),
      (text) => {
        const content = `(${text}) Tj /Span <</Alt (Ada)>> BDC EMC`;

        const entries = findTextEntries(Buffer.from(content));

        expect(
          entries.map(({ start, end }) => content.slice(start, end)),
        ).toEqual(["(Ada)"]);
      },
    ),
  );
});

test("a pruned page keeps exactly the resources that its content names", () => {
  const names = fc.uniqueArray(
    createTextArbitrary([..."a1 /#(\xe4"]).map((suffix) => `Im${suffix}`),
  );
  fc.assert(
    fc.property(names, fc.nat(5), (allNames, usedCount) => {
      const expected = allNames.slice(0, usedCount);
      const content = expected
        .map((name) => `q${formatName(name)} Do Q`)
        .join("\n");
      const XObject = new Dictionary(
        allNames.map((name) => [name, new Dictionary()]),
      );
      const page = createDictionary({
        Contents: new Stream(new Dictionary(), Buffer.from(content)),
        Resources: createDictionary({ XObject }),
      });

      prunePageResources(page, new Set());

      const kept = page.getDictionary("Resources").getDictionary("XObject");
      expect([...(kept?.keys() ?? [])]).toEqual(expected);
    }),
  );
});
