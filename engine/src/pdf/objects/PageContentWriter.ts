import {
  PdfArray,
  PdfDict,
  PdfStream,
  type PdfObject,
  type PdfRef,
} from "@libpdf/core";
import { strToU8 } from "fflate";
import { concatBytes } from "../../bytes/concatBytes";
import { mapConcurrently } from "../../concurrency/mapConcurrently";
import {
  measureStateDepth,
  type StateDepth,
} from "../content/measureStateDepth";
import type { ObjectModel } from "./ObjectModel";
import {
  decodeStream,
  decodeStreamAsync,
  findResources,
  getResolver,
  resolveObject,
} from "./readObjects";

const STREAM_SEPARATOR = strToU8("\n");
const CONCURRENT_PAGE_COUNT = 16;

export type ResourceCategory = "ExtGState" | "Font" | "Properties" | "XObject";

function getContentRefs(pdf: ObjectModel, page: PdfDict): PdfObject[] {
  const contents = page.get("Contents");
  const resolved = resolveObject(pdf, contents);
  if (resolved instanceof PdfArray) return resolved.toArray();
  return contents && resolved instanceof PdfStream ? [contents] : [];
}

export function getContentStreams(
  pdf: ObjectModel,
  page: PdfDict,
): PdfStream[] {
  return getContentRefs(pdf, page)
    .map((ref) => resolveObject(pdf, ref))
    .filter((stream) => stream instanceof PdfStream);
}

function joinContents(contents: readonly Uint8Array[]): Uint8Array {
  return contents.length === 1
    ? contents[0]!
    : concatBytes(contents.flatMap((content) => [content, STREAM_SEPARATOR]));
}

/** Returns the decoded content of all of a page's streams. */
export function readPageContent(pdf: ObjectModel, page: PdfDict): Uint8Array {
  return joinContents(
    getContentStreams(pdf, page).map((stream) => decodeStream(pdf, stream)),
  );
}

/** Adds content to pages and leaves their existing streams untouched. */
export class PageContentWriter {
  private readonly streamByContent = new Map<string, PdfRef>();
  private readonly depthByPage = new Map<PdfDict, StateDepth>();

  constructor(private readonly pdf: ObjectModel) {}

  /** Optional: reads the content of `pages` ahead, which is faster than reading it on demand. */
  async preparePages(pages: readonly PdfDict[]): Promise<void> {
    const { pdf } = this;
    await mapConcurrently(pages, CONCURRENT_PAGE_COUNT, async (page) => {
      const contents = await Promise.all(
        getContentStreams(pdf, page).map((stream) =>
          decodeStreamAsync(pdf, stream),
        ),
      );
      this.depthByPage.set(page, measureStateDepth(joinContents(contents)));
    });
  }

  /** Draws `content` on top, in the default graphics state, whatever state the page ends in. */
  appendContent(page: PdfDict, content: string): void {
    this.wrapContent(page, "", `q\n${content}\nQ\n`);
  }

  /** Puts the page's content, with its `q` and `Q` operators balanced, between `prefix` and `suffix`. */
  wrapContent(page: PdfDict, prefix: string, suffix: string): void {
    const depth =
      this.depthByPage.get(page) ??
      measureStateDepth(readPageContent(this.pdf, page));
    this.depthByPage.delete(page);
    const saveCount = 1 - depth.minimum;
    const restoreCount = saveCount + depth.final;
    page.set(
      "Contents",
      new PdfArray([
        this.getStream(prefix + "q\n".repeat(saveCount)),
        ...getContentRefs(this.pdf, page),
        this.getStream(`\n${"Q\n".repeat(restoreCount)}${suffix}`),
      ]),
    );
  }

  /** Returns a name for `ref` that no other resource of the page has. */
  addResource(page: PdfDict, category: ResourceCategory, ref: PdfRef): string {
    const entries = this.getResourceEntries(page, category);
    let name = `Sheaf${ref.objectNumber}`;
    while (entries.has(name) && entries.get(name) !== ref) name += "_";
    entries.set(name, ref);
    return name;
  }

  /** Returns a dictionary of the page's resources, which other pages may share. */
  getResourceEntries(page: PdfDict, category: ResourceCategory): PdfDict {
    const inherited = findResources(this.pdf, page);
    const resources = inherited ?? new PdfDict();
    if (resources !== inherited) page.set("Resources", resources);
    const existingEntries = resources.getDict(category, getResolver(this.pdf));
    if (existingEntries) return existingEntries;
    const entries = new PdfDict();
    resources.set(category, entries);
    return entries;
  }

  private getStream(content: string): PdfRef {
    let ref = this.streamByContent.get(content);
    if (!ref) {
      ref = this.pdf.register(new PdfStream([], strToU8(content, true)));
      this.streamByContent.set(content, ref);
    }
    return ref;
  }
}
