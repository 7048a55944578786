import { isRightToLeft, type Language } from '@notice/core';
import { Text as NativeText, Platform, type TextProps, type TextStyle } from 'react-native';
import { useTextStyle } from '../../hooks/useTextStyle';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { splitAtNumbers } from '../../utils/printedNumbers';
import type { ColorName, TextVariant } from '../../utils/tokens';
import { WholeNumber } from './WholeNumber';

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

const withWholeNumbers = (text: string, rightToLeft: boolean) =>
  splitAtNumbers(text).map((piece, index) =>
    index % 2 ? <WholeNumber key={index} value={piece} rightToLeft={rightToLeft} /> : piece,
  );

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
      {/* Text that can be copied gets no unseen characters. */}
      {typeof children === 'string' && !rest.selectable ? withWholeNumbers(children, dir === 'rtl') : children}
    </NativeText>
  );
}
