import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import type { IncomingMessage, RequestListener, ServerResponse } from "node:http";
import { CATALOG } from "@/data/catalog";
import { CALENDAR_KINDS, type CalendarKind } from "./calendarKinds";
import { sampleCalendar } from "./sampleCalendar";
import { toneFor } from "./tone";

/** Answers as a static file host does, with ETags and byte ranges. */
export function sendFile(
  request: IncomingMessage,
  response: ServerResponse,
  type: string,
  body: Buffer,
): void {
  const etag = `"${createHash("sha1").update(body).digest("hex")}"`;
  response
    .setHeader("ETag", etag)
    .setHeader("Accept-Ranges", "bytes")
    .setHeader("Content-Type", type);
  if (request.headers["if-none-match"] === etag) return void response.writeHead(304).end();

  const [, from, to] = /^bytes=(\d*)-(\d*)$/.exec(request.headers.range ?? "") ?? [];
  if (!from && !to) return void response.setHeader("Content-Length", body.length).end(body);

  const start = from ? Number(from) : Math.max(0, body.length - Number(to));
  const part = body.subarray(start, from && to ? Number(to) + 1 : undefined);
  const range = part.length > 0 ? `${start}-${start + part.length - 1}` : "*";
  response
    .setHeader("Content-Range", `bytes ${range}/${body.length}`)
    .setHeader("Content-Length", part.length);
  response.writeHead(part.length > 0 ? 206 : 416).end(part);
}

/** Stands in for the mosque's media storage. `POST /publish/bad` changes the calendar it serves. */
export function createMediaHandler(year: number = new Date().getFullYear()): RequestListener {
  const good = sampleCalendar(year);
  const bad = {
    ...good,
    version: 2,
    days: good.days.map((day) => ({ ...day, asr: day.maghrib, maghrib: day.asr })),
  };
  const calendars = { good: JSON.stringify(good), bad: JSON.stringify(bad), missing: null };
  let published: CalendarKind = "good";

  return async (request, response) => {
    for (const name of ["Allow-Origin", "Allow-Headers", "Expose-Headers"]) {
      response.setHeader(`Access-Control-${name}`, "*");
    }
    const [path = ""] = (request.url ?? "").slice(1).split("?");
    if (request.method !== "GET" && request.method !== "HEAD") {
      if (request.method === "POST") {
        published = CALENDAR_KINDS.find((kind) => path === `publish/${kind}`) ?? published;
      }
      return void response.writeHead(204).end();
    }

    const calendar = path === "calendar.json" && calendars[published];
    if (calendar) return sendFile(request, response, "application/json", Buffer.from(calendar));
    // A browser has no app package to take the adhan from.
    if (CATALOG.sounds.some(({ file }) => file === path)) {
      const type = path.endsWith(".wav") ? "audio/wav" : "audio/mpeg";
      return sendFile(request, response, type, await readFile(`assets/generated/${path}`));
    }
    if (!path.endsWith(".mp3")) return void response.writeHead(404).end();
    sendFile(request, response, "audio/mpeg", await toneFor(Number(path.slice(-7, -4)) || 0));
  };
}
