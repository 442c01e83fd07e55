import type { Locator, Page } from "playwright-core";

const CONTROLS = ["button", "radio", "switch", "tab"].map((role) => `[role="${role}"]`).join();

/** The control on screen with this name, or with a name that a pattern matches. */
export function control(page: Page, name: string | RegExp): Locator {
  return page
    .getByLabel(name, { exact: true })
    .and(page.locator(`:is(${CONTROLS}):not([aria-hidden="true"] *)`))
    .filter({ visible: true })
    .last();
}

export async function press(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await control(page, name).click();
}
