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

/**
 * The device's files. A draft is private to the app, and becomes a file in
 * Downloads only after it has been checked.
 */
export interface Files {
  askAccess(): Promise<boolean>;
  /** Nothing if the device will not say. */
  freeBytes(): Promise<number | undefined>;

  download(
    url: string,
    headers: Record<string, string>,
    draft: string,
  ): Download;
  writeDraft(draft: string, bytes: Uint8Array): Promise<void>;
  draftSize(draft: string): Promise<number>;
  readDraft(draft: string, offset: number, length: number): Promise<Uint8Array>;
  /** A picture of a clip that has passed its checks, as a `uri`. */
  thumbnailOf(draft: string): Promise<string>;
  dropDraft(draft: string): Promise<void>;
  dropAllDrafts(): Promise<void>;

  isNameTaken(name: string): Promise<boolean>;
  /** Puts a draft in Downloads, and gives the `uri` to store for it. */
  publish(draft: string, name: string, mimeType: string): Promise<string>;
  /** An address that an image or a player can show, or null if the file is gone. */
  locate(uri: string): Promise<string | null>;
  remove(uri: string): Promise<void>;
  share(uri: string, name: string, mimeType: string): Promise<void>;
}
