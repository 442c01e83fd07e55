/** Input that can't be accepted, as opposed to a fault in the converter. One problem a line. */
export class Refusal extends Error {
  constructor(problems: string | readonly string[]) {
    super([...new Set([problems].flat())].join("\n"));
  }
}

export function refuseIfAny(problems: readonly string[]): void {
  if (problems.length > 0) throw new Refusal(problems);
}
