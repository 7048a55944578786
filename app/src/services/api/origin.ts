import { isGovernmentHost } from '@notice/core';
import { Platform } from 'react-native';

const DEVELOPMENT_HOST = /^(localhost|127\.0\.0\.1|10\.0\.2\.2)$/;

/** The origin of an address that may be our backend: never a government's, and on phones never in the clear. */
export function allowedOrigin(address: string | undefined, allowPlainHttp: boolean): string | undefined {
  const [, origin, scheme, host = ''] =
    /^((https?):\/\/([a-z0-9.-]+|\[[0-9a-f:]+\])(?::\d+)?)\/?$/i.exec(address ?? '') ?? [];
  const encrypted = scheme?.toLowerCase() === 'https';
  return !isGovernmentHost(host) && (encrypted || allowPlainHttp || DEVELOPMENT_HOST.test(host)) ? origin : undefined;
}

/** The web app talks to the server that it came from; a phone, to the one named when the app was built. */
export const backendOrigin = () =>
  Platform.OS === 'web'
    ? allowedOrigin(window.location.origin, true)
    : allowedOrigin(process.env.EXPO_PUBLIC_API_URL, __DEV__);
