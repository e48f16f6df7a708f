import { safeFileName, type FileToSave } from '@sugarhouse/client/files';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the phone's share sheet, from which a file is saved or sent. Browsers download it. */
export async function saveFile({ name, mimeType, content }: FileToSave): Promise<void> {
  const file = new File(Paths.cache, safeFileName(name));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
