import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccess } from '../../hooks/useLock';
import { useTheme } from '../../hooks/useTheme';
import { LockScreen } from '../screens/LockScreen';
import { VaultFailureScreen } from '../screens/VaultFailureScreen';
import { ConfirmProvider } from '../ui/ConfirmProvider';

/** Mounts its children only while the vault is open and the app is unlocked. */
export function PrivateGate({ children }: { children: ReactNode }) {
  const { vault, locked, covered } = useAccess();
  const focused = useIsFocused();
  const { colors } = useTheme();

  if (vault === 'opening') return null;
  if (vault !== 'open') return focused && <VaultFailureScreen problem={vault} />;
  if (locked) return focused && <LockScreen />;
  // Questions get a provider in here, so that locking closes one that is open.
  return (
    <ConfirmProvider>
      {children}
      {covered && <View testID="cover" style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]} />}
    </ConfirmProvider>
  );
}
