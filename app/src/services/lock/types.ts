export interface Authenticator {
  /** The device has biometrics or a passcode. */
  isAvailable(): Promise<boolean>;
  authenticate(prompt: string): Promise<'passed' | 'failed' | 'cancelled'>;
  /** Keeps the app's content out of the app switcher. */
  setShielded(shielded: boolean): Promise<void>;
}
