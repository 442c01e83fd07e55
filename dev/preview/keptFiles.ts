import type { Bytes } from "../../test/fakes/memoryFolder";

/** Files that outlive a reload, in the browser's cache storage. */
class KeptFiles extends Map<string, Bytes> {
  storage: Cache | undefined;

  override set(path: string, bytes: Bytes): this {
    void this.storage?.put(`/${path}`, new Response(bytes));
    return super.set(path, bytes);
  }

  override delete(path: string): boolean {
    void this.storage?.delete(`/${path}`);
    return super.delete(path);
  }
}

export async function openKeptFiles(name: string): Promise<Map<string, Bytes>> {
  const storage = await caches.open(name);
  const [requests, responses] = await Promise.all([storage.keys(), storage.matchAll()]);
  const contents = await Promise.all(responses.map((response) => response.arrayBuffer()));
  const files = new KeptFiles();
  requests.forEach(({ url }, index) =>
    files.set(new URL(url).pathname.slice(1), new Uint8Array(contents[index] ?? [])),
  );
  files.storage = storage;
  return files;
}
