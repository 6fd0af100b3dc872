export interface DownloadReply {
  status: number;
  contentLength?: number;
  /** Where a redirect points. It is not followed, so the token stays put. */
  location?: string;
}

export interface Download {
  /** Resolves for every status: the draft may hold an error page. */
  finished: Promise<DownloadReply>;
  /** The announced length, once there is one. */
  total(): number | undefined;
  cancel(): void;
}

/** Files that are private to the app until they have been checked. */
export interface Drafts {
  download(
    url: string,
    headers: Record<string, string>,
    draft: string,
  ): Download;
  write(draft: string, bytes: Uint8Array): Promise<void>;
  size(draft: string): Promise<number>;
  read(draft: string, offset: number, length: number): Promise<Uint8Array>;
  /** A picture of a clip, as a `uri`. A broken clip can crash Android here. */
  thumbnail(draft: string): Promise<string>;
  drop(draft: string): Promise<void>;
  dropAll(): Promise<void>;
}

/** The user's Downloads folder. */
export interface Downloads {
  askAccess(): Promise<boolean>;
  /** Nothing if the device will not say. */
  freeBytes(): Promise<number | undefined>;
  isNameTaken(name: string): Promise<boolean>;
  /** Makes room for a file, and gives the `uri` to store for it. */
  reserve(name: string, mimeType: string): Promise<string>;
  /** Puts a draft there. */
  fill(uri: string, draft: string, mimeType: string): Promise<void>;
  /** An address that an image or a player can show, or null if the file is gone. */
  locate(uri: string): Promise<string | null>;
  remove(uri: string): Promise<void>;
  share(uri: string, name: string, mimeType: string): Promise<void>;
}
