import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Null if the user cancels. Check `blob.size` before reading it. */
export async function pickFile(): Promise<{ name: string; blob: Blob } | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  return asset ? { name: asset.name, blob: asset.file ?? new File(asset.uri) } : null;
}
