export const CALENDAR_FILE = "calendar.json";

/** The address of a file under the media storage. The path stays a path, whatever it contains. */
export function mediaAddress(mediaUrl: string, path: string): string {
  const segments = path.split("/").filter(Boolean).map(encodeURIComponent);
  return [mediaUrl.replace(/\/+$/, ""), ...segments].join("/");
}
