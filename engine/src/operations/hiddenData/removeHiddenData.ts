import type { InputInfo } from "@sheaf/common/model/files";
import {
  HIDDEN_DATA_KINDS,
  type HiddenDataFinding,
  type HiddenDataKind,
  type HiddenDataOptions,
  type HiddenDataReport,
} from "@sheaf/common/tools/privacy/hiddenDataTool";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { openPdfObjects } from "../../pdf/objects/openPdfObjects";
import { writeRewrittenOutput } from "../../pdf/objects/savePdfObjects";
import type { OperationInputs } from "../../worker/bindings";
import { getFileBytes } from "../../worker/fileCache";
import type { OperationContext } from "../../worker/OperationContext";
import type { TaskContext } from "../../worker/TaskContext";
import { assertHasRealPages } from "../layout/assertHasRealPages";
import { countEarlierRevisions } from "./countEarlierRevisions";
import { findHiddenItems, type HiddenItems } from "./findHiddenItems";

const MAX_SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 80;

async function inspectFile(
  file: InputInfo,
  context: TaskContext,
): Promise<{
  pdf: ObjectModel;
  groups: (HiddenItems & { kind: HiddenDataKind })[];
}> {
  const pdf = await openPdfObjects(file, context);
  const revisionCount = countEarlierRevisions(
    await getFileBytes(file, context),
  );
  const items = {
    ...findHiddenItems(pdf),
    // The rewrite itself drops them.
    revisions: { count: revisionCount, samples: [], remove: () => undefined },
  };
  return {
    pdf,
    groups: HIDDEN_DATA_KINDS.map((kind) => ({ kind, ...items[kind] })),
  };
}

export async function findHiddenData(
  file: InputInfo,
  _params: null,
  context: TaskContext,
): Promise<HiddenDataFinding[]> {
  const { groups } = await inspectFile(file, context);
  return groups
    .filter(({ count }) => count > 0)
    .map(({ kind, count, samples }) => {
      const texts = samples.map((text = "") =>
        text.replace(/\s+/g, " ").trim().slice(0, MAX_SAMPLE_LENGTH),
      );
      return {
        kind,
        count,
        samples: [...new Set(texts)].filter(Boolean).slice(0, MAX_SAMPLE_COUNT),
      };
    });
}

export async function removeHiddenData(
  [input]: OperationInputs,
  { keptKinds }: HiddenDataOptions,
  context: OperationContext,
): Promise<HiddenDataReport> {
  const { pdf, groups } = await inspectFile(input, context);
  assertHasRealPages(pdf);
  const removedGroups = groups.filter(
    ({ kind }) => !keptKinds.some((kept) => kept === kind),
  );
  for (const group of removedGroups) group.remove();
  await writeRewrittenOutput(pdf, context);
  return {
    removed: removedGroups.flatMap(({ kind, count }) =>
      count > 0 ? { kind, count } : [],
    ),
  };
}
