// expo-secure-store in memory.

export const keychain = new Map();

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 'this-device-only';
export const getItem = (name) => keychain.get(name) ?? null;
export const getItemAsync = async (name) => getItem(name);
export const setItemAsync = async (name, value) => void keychain.set(name, value);
export const deleteItemAsync = async (name) => void keychain.delete(name);
