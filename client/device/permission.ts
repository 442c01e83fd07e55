import type { Permission } from "@/types/device";

/** Goes by `canAskAgain`, because Android can report "denied" before anyone was asked. */
export function toPermission(answer: { granted: boolean; canAskAgain: boolean }): Permission {
  if (answer.granted) return "granted";
  return answer.canAskAgain ? "askable" : "denied";
}
