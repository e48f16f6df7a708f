import { safeFileName, type FileToSave } from '../files';

const REVOKE_AFTER_MS = 60_000;

export async function downloadFile({ name, mimeType, content }: FileToSave): Promise<void> {
  const url = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: url, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(url), REVOKE_AFTER_MS);
}
