export interface HttpRequest {
  method: "GET" | "HEAD" | "POST";
  url: string;
  headers?: Record<string, string>;
  json?: unknown;
  /** For the whole exchange, however steadily bytes arrive. */
  timeoutMs: number;
  maxBytes?: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  text: string;
}

/** Resolves for every status. Rejects when no whole answer arrives within the limits. */
export type Http = (request: HttpRequest) => Promise<HttpResponse>;
