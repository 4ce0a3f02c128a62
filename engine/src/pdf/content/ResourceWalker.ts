import { PdfDict, PdfStream } from "@libpdf/core";
import { IDENTITY_MATRIX } from "@sheaf/common/geometry/createMatrix";
import {
  multiplyMatrices,
  transformRect,
  type Matrix,
} from "@sheaf/common/geometry/matrix";
import { toBoxRect } from "@sheaf/common/geometry/pageTransform";
import type { Rect } from "@sheaf/common/geometry/types";
import { readAnnotations } from "../annotations/readAnnotations";
import { decodeName, encodeName } from "../objects/names";
import type { ObjectModel } from "../objects/ObjectModel";
import {
  getContentStreams,
  readPageContent,
} from "../objects/PageContentWriter";
import { decodeStream, findResources } from "../objects/readObjects";
import { readBox, readFormMatrix } from "../objects/readPageGeometry";
import { getChild, getChildren, isImage } from "./objectGraph";
import {
  RESOURCE_CATEGORIES,
  scanContent,
  type ResourceCategory,
  type ResourceReference,
} from "./scanContent";

/** As large as the largest page, so that no image is downsampled for it. */
const UNKNOWN_SCALE: Matrix = [14_400, 0, 0, 14_400, 0, 0];

/** Content that is not drawn by a plain `Do`. */
interface Container {
  kind: "pattern" | "softMask" | "glyph" | "appearance";
  /** In the page's PDF space, for a pattern's cell or a soft mask. */
  bounds: Rect;
}

export interface ResourceUse {
  resource: PdfDict;
  /** Null for a content stream, a mask or another part of a resource. */
  category: ResourceCategory | null;
  /** To the page's PDF space. In a glyph or an appearance, it lacks their placement. */
  matrix: Matrix;
  container: Container | null;
}

interface Scope extends Pick<ResourceUse, "matrix" | "container"> {
  /** Innermost first: readers look up a missing name in the enclosing content. */
  resourceDicts: PdfDict[];
  ancestors: PdfDict[];
}

/** Returns the appearance streams of a page's annotations, for every mode and state. */
export function listAppearances(pdf: ObjectModel, page: PdfDict): PdfDict[] {
  return readAnnotations(pdf, page)
    .flatMap((annotation) => getChildren(pdf, getChild(pdf, annotation, "AP")))
    .flatMap((mode) =>
      mode instanceof PdfStream ? mode : getChildren(pdf, mode),
    );
}

/** Lists what pages draw, as opposed to what their Resources dictionaries name. */
export class ResourceWalker {
  private readonly scans = new Map<PdfDict, ResourceReference[]>();
  private visits = new Map<PdfDict, Set<string>>();
  private uses: ResourceUse[] = [];

  /** Without `listsEveryPosition`, a form that a page repeats at one scale is entered once. */
  constructor(
    private readonly pdf: ObjectModel,
    private readonly listsEveryPosition = false,
  ) {}

  listUses(page: PdfDict): ResourceUse[] {
    const { pdf } = this;
    this.uses = [];
    this.visits = new Map();
    const resources = findResources(pdf, page);
    const scope: Scope = {
      matrix: IDENTITY_MATRIX,
      container: null,
      resourceDicts: resources ? [resources] : [],
      ancestors: [],
    };
    for (const stream of getContentStreams(pdf, page))
      this.addUse(stream, null, scope);
    this.walkContent(page, () => readPageContent(pdf, page), scope);

    for (const appearance of listAppearances(pdf, page))
      this.walkStream(appearance, scope, "appearance");
    return this.uses;
  }

  private addUse(
    resource: PdfDict | undefined,
    category: ResourceCategory | null,
    { matrix, container }: Scope,
  ): void {
    if (resource) this.uses.push({ resource, category, matrix, container });
  }

  private listReferences(
    owner: PdfDict,
    decode: () => Uint8Array,
    { resourceDicts: [resources] }: Scope,
  ): ResourceReference[] {
    try {
      const references = this.scans.get(owner) ?? scanContent(decode());
      if (owner instanceof PdfStream) this.scans.set(owner, references);
      return references;
    } catch {
      // Another reader may decode this stream, so it counts as using everything.
      return RESOURCE_CATEGORIES.flatMap((category) =>
        [...(getChild(this.pdf, resources, category)?.keys() ?? [])].map(
          ({ value }) => ({
            category,
            name: encodeName(value),
            getMatrix: () => UNKNOWN_SCALE,
          }),
        ),
      );
    }
  }

  private walkContent(
    owner: PdfDict,
    decode: () => Uint8Array,
    scope: Scope,
  ): void {
    const settledKeys = new Set<string>();
    for (const { category, name, getMatrix } of this.listReferences(
      owner,
      decode,
      scope,
    )) {
      if (settledKeys.has(category + name)) continue;
      const resource = scope.resourceDicts
        .map((resources) =>
          getChild(this.pdf, resources, category, decodeName(name)),
        )
        .find(Boolean);
      // A pattern is anchored to its content stream, and a font has no position.
      const isPlaced =
        category === "XObject" || getChild(this.pdf, resource, "SMask");
      if (!isPlaced) settledKeys.add(category + name);
      const matrix = isPlaced
        ? multiplyMatrices(getMatrix(), scope.matrix)
        : scope.matrix;
      if (resource) this.walkResource(resource, category, { ...scope, matrix });
    }
  }

  private walkResource(
    resource: PdfDict,
    category: ResourceCategory,
    scope: Scope,
  ): void {
    const { pdf } = this;
    this.addUse(resource, category, scope);
    if (category === "Font") {
      const glyphs = getChild(pdf, resource, "CharProcs");
      if (!glyphs || !this.markVisited(resource, "")) return;
      for (const glyph of getChildren(pdf, glyphs))
        this.walkStream(glyph, this.enterScope(resource, scope), "glyph");
    } else if (category === "ExtGState") {
      this.walkStream(getChild(pdf, resource, "SMask", "G"), scope, "softMask");
    } else if (category === "Pattern") {
      this.walkStream(resource, scope, "pattern");
    } else if (isImage(pdf, resource)) {
      this.addUse(getChild(pdf, resource, "SMask"), null, scope);
      this.addUse(getChild(pdf, resource, "Mask"), null, scope);
    } else if (category === "XObject") this.walkStream(resource, scope);
  }

  private walkStream(
    stream: PdfDict | undefined,
    outerScope: Scope,
    kind?: Container["kind"],
  ): void {
    if (!(stream instanceof PdfStream) || outerScope.ancestors.includes(stream))
      return;
    const { pdf } = this;
    const scope = this.enterScope(stream, outerScope);
    scope.matrix = multiplyMatrices(readFormMatrix(pdf, stream), scope.matrix);
    if (kind) {
      const box = readBox(pdf, stream.get("BBox")) ?? [0, 0, 0, 0];
      const bounds = transformRect(toBoxRect(box), scope.matrix);
      scope.container ??= { kind, bounds };
    }
    // A map repeats one symbol thousands of times, at few scales.
    const visitKey = `${scope.matrix.slice(0, this.listsEveryPosition ? 6 : 4)} ${scope.container?.kind}`;
    if (!this.markVisited(stream, visitKey)) return;
    this.addUse(stream, null, scope);
    this.walkContent(stream, () => decodeStream(pdf, stream), scope);
  }

  /** Returns false if `owner` was already visited with `key` on this page. */
  private markVisited(owner: PdfDict, key: string): boolean {
    const keys = this.visits.get(owner) ?? new Set();
    if (keys.has(key)) return false;
    this.visits.set(owner, keys.add(key));
    return true;
  }

  private enterScope(owner: PdfDict, scope: Scope): Scope {
    const resources = getChild(this.pdf, owner, "Resources");
    return {
      ...scope,
      resourceDicts: [
        ...(resources ? [resources] : []),
        ...scope.resourceDicts,
      ],
      ancestors: [...scope.ancestors, owner],
    };
  }
}

export function listUsesByPage(pdf: ObjectModel): ResourceUse[][] {
  const walker = new ResourceWalker(pdf);
  return pdf.getPages().map(({ dict }) => walker.listUses(dict));
}
