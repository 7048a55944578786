const KEY = 'preferences';

export const readSaved = () => localStorage.getItem(KEY);
export const writeSaved = (text: string) => localStorage.setItem(KEY, text);
