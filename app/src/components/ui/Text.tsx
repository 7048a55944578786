import { isolateLeftToRight, isRightToLeft, type Language } from '@notice/core';
import { Text as NativeText, Platform, type TextProps, type TextStyle } from 'react-native';
import { useTextStyle } from '../../hooks/useTextStyle';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import type { ColorName, TextVariant } from '../../utils/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  center?: boolean;
  /** The level of a heading. Titles are 1 and headings 2 unless told; 0 is no heading. */
  level?: 0 | 1 | 2 | 3;
  /** For text in another language than the reader's: `en` keeps a quote or a number left to right. */
  language?: Language;
}

const LEVELS: Partial<Record<TextVariant, number>> = { title: 1, heading: 2 };
const RAMPS = { date: 'title1', title: 'title1', heading: 'title3', body: 'body', small: 'callout' } as const;
/** After Arabic letters, groups of digits would be shown last to first. */
const PHONE_NUMBER = /\b\d+(?:-\d+){2,}/g;

export function Text({
  variant = 'body',
  color = 'text',
  bold,
  center,
  level,
  language,
  style,
  children,
  ...rest
}: Props) {
  const { colors } = useTheme();
  const chosen = useWords();
  const font = useTextStyle(variant, bold, language);
  const lang = language ?? chosen.language;
  const dir = isRightToLeft(lang) ? 'rtl' : 'ltr';
  const headingLevel = level ?? LEVELS[variant];
  // Phones mirror `left` with the layout; browsers do not.
  const start = Platform.OS === 'web' && chosen.direction === 'rtl' ? 'right' : 'left';
  const look: TextStyle = { color: colors[color], textAlign: center ? 'center' : start, writingDirection: dir };

  return (
    <NativeText
      {...Platform.select<object>({ web: { lang, dir }, default: { accessibilityLanguage: lang } })}
      {...(headingLevel ? { role: 'heading', 'aria-level': headingLevel } : {})}
      dynamicTypeRamp={RAMPS[variant]}
      style={[font, look, { flexShrink: 1, maxWidth: '100%' }, style]}
      {...rest}
    >
      {dir === 'rtl' && typeof children === 'string' ? children.replace(PHONE_NUMBER, isolateLeftToRight) : children}
    </NativeText>
  );
}
