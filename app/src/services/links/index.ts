import { isOfficialUrl, type AllowList } from '@notice/core';
import { Linking } from 'react-native';

/** Hands an allow-listed address to the system's browser, where the app cannot see what is typed. */
export async function openOfficialUrl(url: string, allowList?: AllowList) {
  if (!isOfficialUrl(url, allowList)) throw new Error('Not an official address');
  await Linking.openURL(url);
}
