import type { ReactNode } from 'react';
import { usePreferences } from '../../hooks/usePreferences';
import { PrivateGate } from '../device/PrivateGate';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { ConfirmProvider } from '../ui/ConfirmProvider';

/** Stands in for a private screen until the user may see it. The route stays, so they then arrive where they were. */
export function Gate({ children }: { children: ReactNode }) {
  if (!usePreferences().disclaimerAccepted) return <OnboardingScreen />;
  // A question that a private screen asked must go away with it when the app locks.
  return (
    <PrivateGate>
      <ConfirmProvider>{children}</ConfirmProvider>
    </PrivateGate>
  );
}
