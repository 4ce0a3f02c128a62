import type { ProgressStep, StepProgress } from "@sheaf/common/model/job";

const PERCENT_RANGES: Record<ProgressStep, [start: number, end: number]> = {
  reading: [0, 10],
  uploading: [0, 70],
  processing: [10, 85],
  writing: [85, 100],
};

export function getProgressPercent({
  step,
  completedCount,
  totalCount,
}: StepProgress): number {
  const [start, end] = PERCENT_RANGES[step];
  const fraction =
    totalCount > 0 ? Math.min(completedCount / totalCount, 1) : 0;
  return Math.floor(start + (end - start) * fraction);
}
