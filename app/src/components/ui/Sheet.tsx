import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../utils/tokens';
import { Directed } from './Directed';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  /** Escape, or Android's back button. A tap outside does not close it, so nothing typed is lost by accident. */
  onClose(): void;
  children: ReactNode;
}

/** The look of every dialog. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // Fixed at opening: in a browser, a dialog whose fade is called off never takes the focus.
  const [animation] = useState<'none' | 'fade'>(useReducedMotion() ? 'none' : 'fade');
  const margins = { paddingTop: insets.top + space.md, paddingBottom: insets.bottom + space.md };
  return (
    <Modal transparent aria-label={title} animationType={animation} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.backdrop, margins]}>
          <Directed style={[styles.sheet, { backgroundColor: colors.page, borderColor: colors.hairline }]}>
            <Text variant="heading">{title}</Text>
            {children}
          </Directed>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', paddingHorizontal: space.md },
  sheet: { width: '100%', maxWidth: 480, gap: space.lg, padding: 20, borderRadius: radius.lg, borderWidth: 1 },
});
