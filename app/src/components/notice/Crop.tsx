import { fill } from '@notice/core';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { radius } from '../../utils/tokens';
import { Picture } from '../ui';

/** The spot on the user's own page that a value was read from. */
export function Crop({ crop, page = 1 }: { crop?: string; page?: number }) {
  const { explanation } = useWords().words;
  const { colors } = useTheme();
  if (!crop) return null;
  return (
    <View
      style={{ maxWidth: 360, overflow: 'hidden', borderWidth: 1, borderColor: colors.border, borderRadius: radius.sm }}
    >
      <Picture uri={crop} label={fill(explanation.crop, { number: page })} aspectRatio={5} style={{ maxHeight: 200 }} />
    </View>
  );
}
