export type SqlValue = string | number | null;

export interface Database {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Rows come back unknown: parse them. */
  all(sql: string, parameters?: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  open(): Promise<Database>;
  /** Renames the closed database, so that the next open starts a new one. */
  setAside(): Promise<void>;
}

/** Text files by relative path. Absolute paths are never kept: the iOS container moves. */
export interface Folder {
  /** The names of the files in a directory, none if it is missing. */
  list(directory: string): Promise<string[]>;
  read(path: string): Promise<string | null>;
  /** Not atomic: a kill can leave part of the text. */
  write(path: string, text: string): Promise<void>;
  remove(path: string): Promise<void>;
}

export interface DownloadOptions {
  signal: AbortSignal;
  /** Called as bytes arrive. */
  onActivity(): void;
}

export interface CacheFolder extends Folder {
  /** Resolves to its size, or null if the server lacks it. A broken one may leave a part behind. */
  download(url: string, path: string, options: DownloadOptions): Promise<number | null>;
  readStart(path: string, length: number): Promise<Uint8Array>;
  move(from: string, to: string): Promise<void>;
  removeDirectory(directory: string): Promise<void>;
  sizeOf(directory: string): Promise<number>;
  uriOf(path: string): string;
  freeBytes(): number;
}
