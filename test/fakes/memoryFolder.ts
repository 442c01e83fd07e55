import type { CacheFolder } from "@/types/storage";

export type Bytes = Uint8Array<ArrayBuffer>;

/** Resolves to null when the server lacks the file. */
export type FetchBytes = (url: string, signal: AbortSignal) => Promise<Bytes | null>;

export interface MemoryFolder extends CacheFolder {
  files: Map<string, Bytes>;
}

export const fetchOverHttp: FetchBytes = async (url, signal) => {
  const response = await fetch(url, { signal });
  return response.ok ? new Uint8Array(await response.arrayBuffer()) : null;
};

export function createMemoryFolder(
  fetchBytes: FetchBytes,
  files = new Map<string, Bytes>(),
): MemoryFolder {
  const pathsIn = (directory: string): string[] =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  const bytesOf = (path: string): Bytes => files.get(path) ?? new Uint8Array();

  return {
    files,
    list: async (directory) => pathsIn(directory).map((path) => path.slice(directory.length + 1)),
    read: async (path) => (files.has(path) ? new TextDecoder().decode(bytesOf(path)) : null),
    write: async (path, text) => void files.set(path, new TextEncoder().encode(text)),
    remove: async (path) => void files.delete(path),
    async download(url, path, { signal }) {
      // As on Android, a broken download leaves a file behind.
      files.set(path, new Uint8Array(1));
      const bytes = await fetchBytes(url, signal);
      if (bytes) files.set(path, bytes);
      return bytes && bytes.length;
    },
    readStart: async (path, length) => bytesOf(path).slice(0, length),
    async move(from, to) {
      files.set(to, bytesOf(from));
      files.delete(from);
    },
    removeDirectory: async (directory) => pathsIn(directory).forEach((path) => files.delete(path)),
    sizeOf: async (directory) =>
      pathsIn(directory).reduce((sum, path) => sum + bytesOf(path).length, 0),
    uriOf: (path) => `file:///${path}`,
    freeBytes: () => 8e9,
  };
}
