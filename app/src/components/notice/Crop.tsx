import { fill, type DateFact } from '@notice/core';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { radius } from '../../utils/tokens';
import { Picture } from '../ui';

/** The spot on the user's own page that a value was read from. */
export function Crop({ spot }: { spot: DateFact['spot'] }) {
  const { explanation } = useWords().words;
  const { colors } = useTheme();
  if (!spot?.crop) return null;
  return (
    <Picture
      uri={spot.crop}
      label={fill(explanation.crop, { number: spot.page })}
      aspectRatio={5}
      style={{ maxWidth: 440, maxHeight: 200, borderWidth: 1, borderColor: colors.border, borderRadius: radius.sm }}
    />
  );
}
