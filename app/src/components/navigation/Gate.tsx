import type { ReactNode } from 'react';
import { usePreferences } from '../../hooks/usePreferences';
import { PrivateGate } from '../device/PrivateGate';
import { OnboardingScreen } from '../screens/OnboardingScreen';

/** Stands in for a private screen until the user may see it. The route stays, so they then arrive where they were. */
export function Gate({ children }: { children: ReactNode }) {
  if (!usePreferences().disclaimerAccepted) return <OnboardingScreen />;
  return <PrivateGate>{children}</PrivateGate>;
}
