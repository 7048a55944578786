import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { ToastContext } from '../../hooks/useToast';
import { radius, size, space } from '../../utils/tokens';
import { Text } from './Text';

/** Long enough for a slow reader. */
const SHOWN_MS = 6000;
const ABOVE_A_FOOTER = size.button + space.xxl;

export function ToastProvider({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string }>();
  const show = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <View role="status" style={[styles.area, { bottom: insets.bottom + ABOVE_A_FOOTER }]}>
        {toast && (
          <View style={[styles.toast, { backgroundColor: colors.text }]}>
            <Text color="page">{toast.message}</Text>
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: { maxWidth: '100%', width: size.column, padding: space.lg, borderRadius: radius.md },
});
