/** What the content build bundled, by its path under assets/generated. */
export interface BundledAssets {
  readText(path: string): Promise<string>;
  loadFont(family: string, path: string): Promise<void>;
}
