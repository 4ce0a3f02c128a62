import { PdfDict, PdfString } from "@libpdf/core";
import type { HiddenDataKind } from "@sheaf/common/tools/privacy/hiddenDataTool";
import {
  getSubtype,
  isFlattenable,
  listAnnotations,
} from "../../pdf/annotations/readAnnotations";
import { removeAnnotations } from "../../pdf/annotations/removeAnnotations";
import { listContainersWithNames } from "../../pdf/content/listContainersWithNames";
import {
  clearDict,
  getChild,
  listContainers,
} from "../../pdf/content/objectGraph";
import { findAcroForm } from "../../pdf/forms/fieldEntries";
import { removeXfa } from "../../pdf/forms/repairForm";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { getResolver, resolveObject } from "../../pdf/objects/readObjects";
import { hasPhotoMetadata, stripPhotoMetadata } from "./photoMetadata";

/** In the order in which they identify a person. */
const SAMPLED_INFO_KEYS = [
  "Author",
  "Title",
  "Subject",
  "Keywords",
  "Creator",
  "Producer",
];
const METADATA_KEYS = [
  "Metadata",
  "PieceInfo",
  "Thumb",
  "SpiderInfo",
  "CreatorInfo",
  "PTEX.FileName",
  "PTEX.InfoDict",
];
const SCRIPT_ACTIONS = ["JavaScript", "Launch", "SubmitForm", "ImportData"];
/** The finders see every stream, but only the dictionaries that have one of these. */
const SEARCHED_NAMES = new Set([
  ...METADATA_KEYS,
  ...SCRIPT_ACTIONS,
  "JS",
  "EF",
]);

/** The data of one kind that a document holds. */
export interface HiddenItems {
  count: number;
  samples: (string | undefined)[];
  /** Takes effect in a full rewrite. */
  remove(): void;
}

function readStringEntry(
  pdf: ObjectModel,
  dict: PdfDict | undefined,
  key: string,
): string | undefined {
  return dict?.getString(key, getResolver(pdf))?.asString();
}

/** XMP, thumbnails and the private data of the authoring program, wherever they are attached. */
function findMetadataStreams(
  pdf: ObjectModel,
  dicts: readonly PdfDict[],
): HiddenItems {
  const owners = dicts.filter((dict) =>
    METADATA_KEYS.some(
      (key) => getChild(pdf, dict, key) ?? readStringEntry(pdf, dict, key),
    ),
  );
  return {
    count: owners.length,
    samples: [],
    remove() {
      for (const owner of owners)
        for (const key of METADATA_KEYS) owner.delete(key);
    },
  };
}

function findMetadata(
  pdf: ObjectModel,
  dicts: readonly PdfDict[],
  streams: HiddenItems,
): HiddenItems {
  const { trailer } = pdf;
  const info = getChild(pdf, trailer, "Info");
  const properties = [...(info ?? [])]
    .map(([, value]) => resolveObject(pdf, value))
    .filter((value) => value instanceof PdfString && value.asString() !== "");
  const photos = dicts.filter((dict) => hasPhotoMetadata(pdf, dict));
  // A form's XFA twin has its own XMP and its own scripts.
  const xfaCount = findAcroForm(pdf)?.has("XFA") ? 1 : 0;
  return {
    count: properties.length + streams.count + photos.length + xfaCount,
    samples: SAMPLED_INFO_KEYS.map((key) => readStringEntry(pdf, info, key)),
    remove() {
      trailer.delete("Info");
      streams.remove();
      removeXfa(pdf);
      for (const photo of photos) stripPhotoMetadata(pdf, photo);
    },
  };
}

function findAttachments(
  pdf: ObjectModel,
  dicts: readonly PdfDict[],
): HiddenItems {
  const files = dicts.filter((dict) => getChild(pdf, dict, "EF"));
  return {
    count: files.length,
    samples: files.map(
      (file) =>
        readStringEntry(pdf, file, "UF") ?? readStringEntry(pdf, file, "F"),
    ),
    remove() {
      const catalog = pdf.getCatalog();
      getChild(pdf, catalog, "Names")?.delete("EmbeddedFiles");
      for (const key of ["AF", "Collection"]) catalog.delete(key);
      removeAnnotations(
        pdf,
        (annotation) => getSubtype(pdf, annotation) === "FileAttachment",
      );
      files.forEach(clearDict);
    },
  };
}

function findScripts(pdf: ObjectModel, dicts: readonly PdfDict[]): HiddenItems {
  const actions = new Set(
    dicts.filter(
      (dict) =>
        // A rendition action can hold a script too.
        (dict.has("S") && dict.has("JS")) ||
        SCRIPT_ACTIONS.includes(
          dict.getName("S", getResolver(pdf))?.value ?? "",
        ),
    ),
  );
  return {
    count: actions.size,
    samples: [],
    remove() {
      removeXfa(pdf);
      if (actions.size === 0) return;
      getChild(pdf, pdf.getCatalog(), "Names")?.delete("JavaScript");
      for (const dict of listContainers(pdf)) {
        if (!(dict instanceof PdfDict)) continue;
        for (const [key, value] of dict)
          if (actions.has(resolveObject(pdf, value) as PdfDict))
            dict.delete(key);
      }
      // An array of follow-up actions can still hold one.
      actions.forEach(clearDict);
    },
  };
}

function findComments(pdf: ObjectModel): HiddenItems {
  const isComment = (annotation: PdfDict): boolean => {
    const subtype = getSubtype(pdf, annotation);
    return (
      ["Redact", "Sound"].includes(subtype) ||
      (subtype !== "Widget" && isFlattenable(pdf, annotation))
    );
  };
  const comments = listAnnotations(pdf).filter(isComment);
  return {
    count: comments.length,
    samples: comments.map(
      (comment) =>
        readStringEntry(pdf, comment, "Contents") ||
        readStringEntry(pdf, comment, "T"),
    ),
    remove: () => removeAnnotations(pdf, isComment),
  };
}

export function findHiddenItems(
  pdf: ObjectModel,
): Record<
  Exclude<HiddenDataKind, "revisions"> | "metadataStreams",
  HiddenItems
> {
  const dicts = listContainersWithNames(pdf, SEARCHED_NAMES).filter(
    (dict) => dict instanceof PdfDict,
  );
  const metadataStreams = findMetadataStreams(pdf, dicts);
  return {
    metadataStreams,
    metadata: findMetadata(pdf, dicts, metadataStreams),
    attachments: findAttachments(pdf, dicts),
    scripts: findScripts(pdf, dicts),
    comments: findComments(pdf),
  };
}
