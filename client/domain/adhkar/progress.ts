import type { Dhikr, DhikrCounts } from "@/types/adhkar";

/** Never past the target, even if a new release has lowered it since the count was stored. */
export function timesSaid({ id, repeat }: Dhikr, counts: DhikrCounts): number {
  return Math.min(counts[id] ?? 0, repeat);
}

export function isFinished(dhikr: Dhikr, counts: DhikrCounts): boolean {
  return timesSaid(dhikr, counts) === dhikr.repeat;
}

export function countFinished(adhkar: readonly Dhikr[], counts: DhikrCounts): number {
  return adhkar.filter((dhikr) => isFinished(dhikr, counts)).length;
}

export function firstUnfinished(adhkar: readonly Dhikr[], counts: DhikrCounts): Dhikr | undefined {
  return adhkar.find((dhikr) => !isFinished(dhikr, counts));
}
