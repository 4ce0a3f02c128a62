import { toToolError, type ToolError } from "@sheaf/common/errors/ToolError";
import type { Size } from "@sheaf/common/geometry/types";

// One image renders in the worker while another is encoded and a third is written.
const MAX_ACTIVE_COUNT = 3;
const MAX_CACHED_COUNT = 400;
const MAX_CACHED_PIXELS = 120_000_000;

export interface CachedImage extends Size {
  uri: string;
}

export interface PreviewOutcome {
  image?: CachedImage;
  error?: ToolError;
}

interface PreviewRequest {
  key: string;
  renderImage(): Promise<CachedImage>;
  /** Lower values render first. */
  getPriority(): number;
  onChange(): void;
}

interface CacheEntry {
  requests: Set<PreviewRequest>;
  hasStarted: boolean;
  outcome?: PreviewOutcome;
}

/** Renders the images that screens are waiting for, by priority, and keeps a bounded number on disk. */
export class PreviewCache {
  /** Least recently requested first. */
  private readonly entries = new Map<string, CacheEntry>();
  private activeCount = 0;

  constructor(private readonly deleteFile: (uri: string) => Promise<void>) {}

  getOutcome(key: string): PreviewOutcome | undefined {
    return this.entries.get(key)?.outcome;
  }

  /** Returns a function that withdraws the request. An image with no request is never started. */
  requestImage(request: PreviewRequest): () => void {
    const entry: CacheEntry = this.entries.get(request.key) ?? {
      requests: new Set(),
      hasStarted: false,
    };
    this.entries.delete(request.key);
    this.entries.set(request.key, entry);
    entry.requests.add(request);
    // Deferred, so that all requests of one render compete by priority.
    queueMicrotask(() => this.startNextRender());
    return () => {
      entry.requests.delete(request);
      const isCacheable = entry.hasStarted && !entry.outcome?.error;
      if (entry.requests.size === 0 && !isCacheable)
        this.entries.delete(request.key);
    };
  }

  /** Has no effect unless the image has failed. */
  retryImage(key: string): void {
    const entry = this.entries.get(key);
    if (!entry?.outcome?.error) return;
    entry.outcome = undefined;
    entry.hasStarted = false;
    for (const request of entry.requests) request.onChange();
    this.startNextRender();
  }

  private startNextRender(): void {
    if (this.activeCount >= MAX_ACTIVE_COUNT) return;
    const [next] = [...this.entries.values()]
      .filter((entry) => !entry.hasStarted)
      .flatMap((entry) =>
        [...entry.requests].map((request) => ({ entry, request })),
      )
      .sort(
        (first, second) =>
          first.request.getPriority() - second.request.getPriority(),
      );
    if (next) void this.renderEntry(next.entry, next.request);
  }

  private async renderEntry(
    entry: CacheEntry,
    { key, renderImage }: PreviewRequest,
  ): Promise<void> {
    entry.hasStarted = true;
    this.activeCount++;
    try {
      entry.outcome = { image: await renderImage() };
    } catch (error) {
      entry.outcome = { error: toToolError(error) };
      if (entry.requests.size === 0) this.entries.delete(key);
    }
    this.activeCount--;
    for (const request of entry.requests) request.onChange();
    this.evictExcessImages();
    this.startNextRender();
  }

  private evictExcessImages(): void {
    let pixelCount = 0;
    let imageCount = 0;
    for (const [key, { outcome, requests }] of [...this.entries].reverse()) {
      if (!outcome?.image) continue;
      pixelCount += outcome.image.width * outcome.image.height;
      imageCount++;
      const isWithinLimits =
        pixelCount <= MAX_CACHED_PIXELS && imageCount <= MAX_CACHED_COUNT;
      if (isWithinLimits || requests.size > 0) continue;
      this.entries.delete(key);
      // The file is also deleted when its document closes.
      this.deleteFile(outcome.image.uri).catch(() => undefined);
    }
  }
}
