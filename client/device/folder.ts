import { Directory, File } from "expo-file-system";
import type { Folder } from "@/types/storage";

export function createFolder(root: Directory): Folder {
  return {
    async list(path) {
      const directory = new Directory(root, path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    async read(path) {
      const file = new File(root, path);
      return file.exists ? file.text() : null;
    },

    async write(path, text) {
      const file = new File(root, path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await file.write(text);
    },

    async remove(path) {
      const file = new File(root, path);
      if (file.exists) file.delete();
    },
  };
}
