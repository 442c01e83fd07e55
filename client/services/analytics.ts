import type { Analytics } from "@/types/analytics";
import type { Http } from "@/types/http";

const TIMEOUT_MS = 10_000;

export function createAnalytics(http: Http, url: string | undefined): Analytics {
  // Present only while the user consents. Aborting it stops whatever is in flight.
  let consented: AbortController | undefined;

  return {
    track(event) {
      if (!url || !consented) return;
      const { signal } = consented;
      // A lost event is never stored or retried.
      http({ method: "POST", url, json: event, timeoutMs: TIMEOUT_MS, signal }).catch(() => {});
    },

    setConsent(consent) {
      if (consent) {
        consented ??= new AbortController();
      } else {
        consented?.abort();
        consented = undefined;
      }
    },
  };
}
