/** Undefined when the text is not JSON, which every schema then refuses or defaults. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
