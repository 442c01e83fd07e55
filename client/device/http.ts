import axios from "axios";
import type { HttpRequest, HttpResponse } from "@/types/http";

export async function http(request: HttpRequest): Promise<HttpResponse> {
  const { maxBytes = Infinity, timeoutMs, signal } = request;
  const controller = new AbortController();
  let stoppedBecause: string | undefined;
  const stop = (reason: string): void => {
    stoppedBecause = reason;
    controller.abort();
  };
  const cancel = (): void => stop("The request was cancelled");

  // On a phone, axios ignores maxContentLength and its timeout may count idle time only.
  const timer = setTimeout(() => stop(`No answer within ${timeoutMs / 1000} s`), timeoutMs);
  if (signal?.aborted) cancel();
  signal?.addEventListener("abort", cancel);

  try {
    const response = await axios.request<string>({
      method: request.method,
      url: request.url,
      headers: request.headers,
      data: request.json,
      responseType: "text",
      validateStatus: () => true,
      // React Native sends cookies unless told not to, and a cookie is an identifier.
      withCredentials: false,
      signal: controller.signal,
      onDownloadProgress: ({ loaded, total = 0 }) => {
        if (Math.max(loaded, total) > maxBytes) stop(`The file is larger than ${maxBytes} bytes`);
      },
    });
    const headers = Object.entries(response.headers).map(([name, value]) => [
      name.toLowerCase(),
      String(value),
    ]);
    return { status: response.status, headers: Object.fromEntries(headers), text: response.data };
  } catch (error) {
    throw stoppedBecause ? new Error(stoppedBecause) : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", cancel);
  }
}
