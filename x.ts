import { timetableAt } from "./test/support/timetables";
import { addDays } from "@/domain/civilDate";
for (const [la, lo, d, method] of [
  [51.36, -0.54, 931, "moonsighting"],
  [-59.08, 0, 407, "mwl"],
] as const)
  for (const k of [-1, 0, 1, 2]) {
    const day = timetableAt(la, lo, "UTC", { method }).day(addDays("2027-01-01", d + k));
    console.log(
      day.date,
      Object.values(day.times)
        .map((t) => t.toISOString().slice(8, 16))
        .join(" "),
    );
  }
