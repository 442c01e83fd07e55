import { expect, test } from "vitest";
import { createFakePhone } from "../../../test/fakes/fakePhone";
import { ANALYTICS_URL } from "../../../test/fakes/fakeServer";
import { createAnalytics } from "../analytics";

function trackOnce(url: string | undefined, consent: boolean) {
  const { server } = createFakePhone();
  const analytics = createAnalytics(server.http, url);
  analytics.setConsent(consent);
  analytics.track({ name: "app_open", language: "pt" });
  return { analytics, requests: server.requests };
}

test("nothing is sent without an address", () => {
  expect(trackOnce(undefined, true).requests).toEqual([]);
});

test("an event from before consent is never sent", () => {
  const { analytics, requests } = trackOnce(ANALYTICS_URL, false);
  analytics.setConsent(true);
  expect(requests).toEqual([]);
});

test("withdrawing aborts what is in flight", () => {
  const { analytics, requests } = trackOnce(ANALYTICS_URL, true);
  analytics.setConsent(false);
  expect(requests.map(({ signal }) => signal?.aborted)).toEqual([true]);
});
