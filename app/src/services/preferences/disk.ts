import { File, Paths } from 'expo-file-system';

const file = () => new File(Paths.document, 'preferences.json');

export const readSaved = () => (file().exists ? file().textSync() : null);
export const writeSaved = (text: string) => file().write(text);
