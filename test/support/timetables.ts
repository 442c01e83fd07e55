import { MOSQUE } from "@/constants/mosque";
import { createTimetable, type Timetable, type TimetableInputs } from "@/domain/prayer/timetable";
import { settingsSchema } from "@/domain/settings";

export const FUNCHAL = { latitude: 32.65, longitude: -16.91 };

/** With default settings, at the mosque and with no calendar, unless told otherwise. */
export function timetableWith(inputs: Partial<TimetableInputs> = {}): Timetable {
  return createTimetable({
    ...settingsSchema.parse({}),
    mosque: MOSQUE,
    calendar: null,
    phoneLocation: null,
    phoneTimeZone: MOSQUE.timeZone,
    ...inputs,
  });
}

export function timetableAt(
  latitude: number,
  longitude: number,
  phoneTimeZone: string,
  inputs: Partial<TimetableInputs> = {},
): Timetable {
  return timetableWith({ phoneLocation: { latitude, longitude }, phoneTimeZone, ...inputs });
}
