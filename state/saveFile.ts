import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onSessionEnd } from './session';

const exportsFolder = () => new Directory(Paths.cache, 'exports');

// Not sooner: on Android, the app that was chosen reads the file after the sheet has closed.
onSessionEnd(() => {
  if (exportsFolder().exists) exportsFolder().delete();
});

/** Writes the text to a file and offers it in the system's share sheet. */
export async function saveFile(name: string, text: string, mimeType: string): Promise<void> {
  const file = new File(exportsFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
