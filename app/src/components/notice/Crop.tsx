import { fill } from '@notice/core';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { radius } from '../../utils/tokens';
import { Picture, Touchable } from '../ui';

const WIDEST = 360;
const ENLARGED = 2.5 * WIDEST;

/** The spot on the user's own page that a value was read from. A tap enlarges it, since a wrapped date makes it small. */
export function Crop({ crop, page = 1 }: { crop?: string; page?: number }) {
  const { explanation } = useWords().words;
  const { colors } = useTheme();
  const [enlarged, setEnlarged] = useState(false);
  if (!crop) return null;
  return (
    <ScrollView
      horizontal
      scrollEnabled={enlarged}
      contentContainerStyle={{ width: enlarged ? ENLARGED : '100%' }}
      style={{
        flexGrow: 0,
        maxWidth: enlarged ? undefined : WIDEST,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radius.sm,
      }}
    >
      <Touchable
        aria-expanded={enlarged}
        onPress={() => setEnlarged(!enlarged)}
        style={{ width: '100%', minHeight: 44, justifyContent: 'center' }}
      >
        <Picture
          uri={crop}
          label={fill(explanation.crop, { number: page })}
          aspectRatio={5}
          style={enlarged ? undefined : { maxHeight: 200 }}
        />
      </Touchable>
    </ScrollView>
  );
}
