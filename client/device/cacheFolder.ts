import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { CacheFolder } from "@/types/storage";
import { createFolder } from "./folder";

/** Both platforms give the status only in the error's text. Some storages answer 403 for 404. */
const NOT_ON_SERVER = /status:? (403|404|410)/;

export function createCacheFolder(): CacheFolder {
  const root = Paths.cache;
  return {
    ...createFolder(root),

    async download(url, path, { signal, onActivity }) {
      const file = new File(root, path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      let announcedBytes = 0;
      function onProgress({ totalBytes }: { totalBytes: number }): void {
        announcedBytes = Math.max(announcedBytes, totalBytes);
        onActivity();
      }

      try {
        await File.downloadFileAsync(url, file, { idempotent: true, signal, onProgress });
        if (file.size < announcedBytes) throw new Error("The download was cut short");
        return file.size;
      } catch (error) {
        if (NOT_ON_SERVER.test(String(error))) return null;
        throw error;
      }
    },

    async readStart(path, length) {
      const handle = new File(root, path).open(FileMode.ReadOnly);
      return handle.readBytes(length).finally(() => handle.close());
    },

    move: (from, to) => new File(root, from).move(new File(root, to)),

    async removeDirectory(path) {
      const directory = new Directory(root, path);
      if (directory.exists) directory.delete();
    },

    async sizeOf(path) {
      const directory = new Directory(root, path);
      return directory.exists ? (directory.size ?? 0) : 0;
    },

    uriOf: (path) => new File(root, path).uri,
    freeBytes: () => Paths.availableDiskSpace,
  };
}
