/** A day on the civil calendar, "YYYY-MM-DD", in no particular zone. Sorts as text. */
export type CivilDate = string;

/** What a wall clock reads, "HH:mm". Sorts as text. */
export type ClockTime = string;
