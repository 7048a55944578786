import { LANGUAGE_NAMES } from '@notice/core';
import { useRoute } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation, useGoBack } from '../../hooks/useAppNavigation';
import { useCramped } from '../../hooks/useCramped';
import { useFocusOnArrival } from '../../hooks/useFocusOnArrival';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { size, space } from '../../utils/tokens';
import { Button, IconButton } from './Button';
import { Directed } from './Directed';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  title?: string;
  /** A line under the title. */
  intro?: string;
  children: ReactNode;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  /** Stands in place of the back button. */
  leading?: ReactNode;
  /** Stands in place of the language button. */
  trailing?: ReactNode;
  /** False when the children scroll by themselves. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** The frame of every screen: back and language buttons, safe areas, and one readable column. */
export function Screen({ title, intro, children, footer, leading, trailing, scroll = true, scrollRef }: Props) {
  const { colors } = useTheme();
  const ref = useFocusOnArrival();
  const insets = useSafeAreaInsets();
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const end = { paddingBottom: footer || !scroll ? space.lg : insets.bottom + space.xxl };
  const content = (
    <Stack gap="xl" style={[styles.column, styles.content, end, !scroll && styles.fill]}>
      {!!title && (
        <Stack gap="sm">
          <Text variant="title">{title}</Text>
          {!!intro && <Text color="muted">{intro}</Text>}
        </Stack>
      )}
      {children}
    </Stack>
  );

  return (
    <Directed ref={ref} role="main" tabIndex={-1} style={[styles.fill, safeArea, { backgroundColor: colors.page }]}>
      <Row style={[styles.column, styles.header]}>
        {leading ?? <BackButton />}
        {trailing ?? <LanguageButton />}
      </Row>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {scroll ? (
          // A keyboard can scroll only what it can focus.
          <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" tabIndex={Platform.select({ web: 0 })}>
            {content}
          </ScrollView>
        ) : (
          content
        )}
        {!!footer && (
          <View style={[styles.footer, { borderColor: colors.hairline, paddingBottom: insets.bottom + space.md }]}>
            <Stack gap="sm" style={styles.column}>
              {footer}
            </Stack>
          </View>
        )}
      </KeyboardAvoidingView>
    </Directed>
  );
}

export function BackButton({ onPress }: { onPress?(): void }) {
  const goBack = useGoBack();
  const { common } = useWords().words;
  if (useRoute().name === 'Home' && !onPress) return <View />;
  return <IconButton icon="back" label={common.back} color="text" onPress={onPress ?? goBack} style={styles.back} />;
}

function LanguageButton() {
  const navigation = useAppNavigation();
  const { language, words } = useWords();
  const cramped = useCramped();
  const open = { testID: 'language-button', onPress: () => navigation.navigate('Language') };
  if (useRoute().name === 'Language') return null;
  if (cramped) return <IconButton icon="language" label={words.common.language} {...open} />;
  return (
    <Button
      compact
      variant="quiet"
      icon="language"
      label={LANGUAGE_NAMES[language]}
      accessibilityHint={words.common.language}
      {...open}
      style={styles.language}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.lg },
  header: { justifyContent: 'space-between', minHeight: size.button },
  content: { paddingTop: space.sm },
  footer: { borderTopWidth: 1, paddingTop: space.md },
  back: { marginStart: -space.md },
  language: { alignSelf: 'center', flexShrink: 1 },
});
