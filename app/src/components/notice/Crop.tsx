import { fill } from '@notice/core';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { radius } from '../../utils/tokens';
import { Button, Picture, Touchable } from '../ui';

const WIDEST = 360;
const ENLARGED = 2.5 * WIDEST;

interface Props {
  crop?: string;
  page?: number;
  /** It may hold a whole passage, so a button says that it can be enlarged. */
  smallPrint?: boolean;
}

/** The spot on the user's own page that a value was read from. A tap enlarges it, since a wrapped date makes it small. */
export function Crop({ crop, page = 1, smallPrint }: Props) {
  const { explanation } = useWords().words;
  const { colors } = useTheme();
  const [enlarged, setEnlarged] = useState(false);
  if (!crop) return null;
  return (
    <View>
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
      {smallPrint && (
        <Button
          compact
          variant="quiet"
          icon={enlarged ? 'zoomOut' : 'zoomIn'}
          label={enlarged ? explanation.pages.zoomOut : explanation.pages.zoomIn}
          onPress={() => setEnlarged(!enlarged)}
        />
      )}
    </View>
  );
}
