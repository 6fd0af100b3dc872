export interface DownloadReply {
  status: number;
  contentLength?: number;
  /** Where a redirect points. The caller follows it, and decides whether the token goes too. */
  location?: string;
}

export interface Download {
  /** Resolves for every status, so the file may hold an error page. */
  finished: Promise<DownloadReply>;
  /** The announced length, once there is one. */
  total(): number | undefined;
  cancel(): void;
}

/** A thumbnail keeps its clip's shape inside this box. */
export const THUMBNAIL_BOX = {width: 320, height: 180};

/** Files that are private to the app until they have been checked. */
export interface TempFiles {
  download(
    url: string,
    headers: Record<string, string>,
    name: string,
  ): Download;
  write(name: string, bytes: Uint8Array): Promise<void>;
  size(name: string): Promise<number>;
  read(name: string, offset: number, length: number): Promise<Uint8Array>;
  readText(name: string): Promise<string>;
  /** A picture of a clip, as a `uri`. A broken clip can crash Android here. */
  thumbnail(name: string): Promise<string>;
  remove(name: string): Promise<void>;
  removeAll(): Promise<void>;
}

/** The user's Downloads folder. */
export interface Downloads {
  askAccess(): Promise<boolean>;
  /** Resolves to nothing if the device will not say. */
  freeBytes(): Promise<number | undefined>;
  isNameTaken(name: string): Promise<boolean>;
  /** Makes room for a file, and gives the `uri` to store for it. */
  reserve(name: string, mimeType: string): Promise<string>;
  /** Puts a temporary file's content there. */
  fill(uri: string, tempName: string, mimeType: string): Promise<void>;
  /** An address that an image or a player can show, or null if the file is gone. */
  locate(uri: string): Promise<string | null>;
  remove(uri: string): Promise<void>;
  /** Hands all the files to one share sheet. */
  share(files: {uri: string; name: string}[], mimeType: string): Promise<void>;
}
