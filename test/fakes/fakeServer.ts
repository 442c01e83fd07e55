import type { Http, HttpRequest } from "@/types/http";
import type { World } from "./fakeWorld";
import type { FetchBytes } from "./memoryFolder";

export const MEDIA_URL = "https://media.example";
export const ANALYTICS_URL = "https://analytics.example/events";

/** The network as the app sees it, for tests that can't open a socket. */
export interface FakeServer {
  http: Http;
  fetchBytes: FetchBytes;
  requests: Pick<HttpRequest, "url" | "json" | "signal">[];
  /** What is published as calendar.json. */
  calendar?: unknown;
  missingFiles: string[];
  has(url: string): boolean;
}

export function createFakeServer(world: World): FakeServer {
  function receive(request: FakeServer["requests"][number]): void {
    if (!world.getState().isConnected) throw new Error("Network Error");
    server.requests.push(request);
  }

  const server: FakeServer = {
    requests: [],
    missingFiles: [],
    has: (url) =>
      url.endsWith("calendar.json")
        ? server.calendar !== undefined
        : !server.missingFiles.some((file) => url.endsWith(file)),
    async http(request) {
      receive(request);
      const text = request.method === "GET" ? JSON.stringify(server.calendar) : "";
      return { status: server.has(request.url) ? 200 : 404, headers: {}, text };
    },
    async fetchBytes(url) {
      receive({ url });
      return server.has(url) ? new Uint8Array(1000).fill(0xff) : null;
    },
  };
  return server;
}
