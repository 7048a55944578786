import { setStringAsync } from 'expo-clipboard';

/** Resolves to whether the text is on the clipboard. */
const copy = (text: string) => setStringAsync(text).catch(() => false);

export const useCopy = () => copy;
