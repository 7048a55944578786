import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { Authenticator } from './types';

const REFUSALS = ['authentication_failed', 'lockout'];

export const authenticator: Authenticator = {
  isAvailable: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,

  async authenticate(promptMessage) {
    // Leaving the app just as a prompt starts can leave it hanging, and Android then refuses another.
    if (Platform.OS === 'android') await LocalAuthentication.cancelAuthenticate();
    const result = await LocalAuthentication.authenticateAsync({ promptMessage, disableDeviceFallback: false });
    if (result.success) return 'passed';
    return REFUSALS.includes(result.error) ? 'failed' : 'cancelled';
  },

  setShielded(shielded) {
    if (Platform.OS === 'ios') {
      return shielded
        ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    return shielded ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  },
};
