/** The same keys as the Portuguese strings, plus the plural forms that only Arabic needs. */
export type Strings<Portuguese> = {
  [Key in keyof Portuguese]: Portuguese[Key] extends string | string[]
    ? Portuguese[Key]
    : Strings<Portuguese[Key]>;
} & { [plural: `${string}_${"zero" | "two" | "few" | "many"}`]: string };
