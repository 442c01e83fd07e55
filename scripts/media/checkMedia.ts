import { CATALOG } from "@/data/catalog";
import { NUMBERING_TABLES } from "@/data/numberingTables";
import { SURAHS } from "@/data/surahs";
import { createNumbering } from "@/domain/quran/numbering";
import { surahFiles } from "@/domain/recitation/tracks";
import { fetchCalendar } from "@/services/calendar/fetchCalendar";
import { forEachAtOnce } from "@/services/queue";
import { audioAddress, probeAudio } from "@/services/recitation/audioFiles";
import type { Http } from "@/types/http";
import type { Reciter } from "@/types/recitation";

const REQUESTS_AT_ONCE = 16;
const MOST_LISTED = 20;

export interface Finding {
  isFine: boolean;
  text: string;
}

function listed(items: string[]): string {
  const rest = items.length > MOST_LISTED ? [`and ${items.length - MOST_LISTED} more`] : [];
  return [...items.slice(0, MOST_LISTED), ...rest].map((item) => `\n  ${item}`).join("");
}

export async function checkCalendar(http: Http, mediaUrl: string): Promise<Finding> {
  const result = await fetchCalendar(http, mediaUrl);
  if (result.outcome === "unreachable" || result.outcome === "unchanged") {
    const reason = "reason" in result ? result.reason : "HTTP 304";
    return { isFine: false, text: `could not be fetched (${reason})` };
  }
  if (result.outcome === "fetched" && result.dropped.length === 0) {
    const dates = result.calendar.days.map(({ date }) => date).sort();
    return {
      isFine: true,
      text: `valid, ${dates.length} days from ${dates[0]} to ${dates.at(-1)}`,
    };
  }
  const problems = result.outcome === "rejected" ? result.problems : result.dropped;
  const verdict = result.outcome === "rejected" ? "the app rejects it" : "the app leaves parts out";
  return {
    isFine: false,
    text: verdict + listed(problems.map(({ path, message }) => `${path}: ${message}`)),
  };
}

export async function checkReciter(
  http: Http,
  mediaUrl: string,
  reciter: Reciter,
  onProgress: (done: number, total: number) => void,
): Promise<Finding> {
  if (!CATALOG.riwayat.includes(reciter.riwaya)) {
    return {
      isFine: false,
      text: `${reciter.riwaya} is not built: run \`npm run content:download\``,
    };
  }
  const numbering = createNumbering(NUMBERING_TABLES);
  const files = [
    ...new Set(SURAHS.flatMap(({ number }) => surahFiles(number, reciter, numbering))),
  ];
  const missing: string[] = [];
  let unanswered: string | undefined;
  let done = 0;

  await forEachAtOnce(files, REQUESTS_AT_ONCE, async (file) => {
    if (unanswered) return;
    const url = audioAddress(mediaUrl, reciter, file);
    let problem = await probeAudio(http, url);
    // Among thousands of requests, one may well be dropped.
    if (problem === "offline") problem = await probeAudio(http, url);
    if (problem === "offline") unanswered = url;
    if (problem === "unavailable") missing.push(`${reciter.audioBasePath}/${file}`);
    onProgress(++done, files.length);
  });

  if (unanswered) return { isFine: false, text: `no answer from ${unanswered}` };
  if (missing.length === 0) return { isFine: true, text: `all ${files.length} files are there` };
  return {
    isFine: false,
    text: `${missing.length} of ${files.length} files missing${listed(missing.sort())}`,
  };
}
