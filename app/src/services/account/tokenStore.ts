import * as SecureStore from 'expo-secure-store';

const NAME = 'session';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const tokenStore = {
  read: () => SecureStore.getItemAsync(NAME, OPTIONS),
  write: (value: string) => SecureStore.setItemAsync(NAME, value, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(NAME, OPTIONS),
};
