import { MAX_CALENDAR_BYTES, parseCalendar } from "@/domain/calendar/parseCalendar";
import { CALENDAR_FILE, mediaAddress } from "@/domain/mediaAddress";
import type { CalendarProblem, OfficialCalendar } from "@/types/calendar";
import type { Http, HttpResponse } from "@/types/http";

const TIMEOUT_MS = 10_000;

export type CalendarFetch =
  | { outcome: "fetched"; calendar: OfficialCalendar; etag?: string; dropped: CalendarProblem[] }
  | { outcome: "unchanged" }
  | { outcome: "rejected"; problems: CalendarProblem[] }
  | { outcome: "unreachable"; reason: string };

export async function fetchCalendar(
  http: Http,
  mediaUrl: string,
  knownEtag?: string,
): Promise<CalendarFetch> {
  let response: HttpResponse;
  try {
    response = await http({
      method: "GET",
      url: mediaAddress(mediaUrl, CALENDAR_FILE),
      headers: { "Cache-Control": "no-cache", ...(knownEtag && { "If-None-Match": knownEtag }) },
      timeoutMs: TIMEOUT_MS,
      maxBytes: MAX_CALENDAR_BYTES,
    });
  } catch (error) {
    return { outcome: "unreachable", reason: String(error) };
  }

  if (response.status === 304) return { outcome: "unchanged" };
  if (response.status !== 200) return { outcome: "unreachable", reason: `HTTP ${response.status}` };

  const result = parseCalendar(response.text);
  if (!result.ok) return { outcome: "rejected", problems: result.problems };
  const { calendar, dropped } = result;
  return { outcome: "fetched", calendar, dropped, etag: response.headers.etag };
}
