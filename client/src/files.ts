export interface FileToSave {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** A name that a user typed, such as a map's, made fit for any file system. */
export const safeFileName = (name: string): string =>
  name.replace(/[\\/:*?"<>|%#\p{Cc}]+/gu, ' ').replace(/^[\s.]+/, '');
