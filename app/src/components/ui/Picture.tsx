import { Image } from 'expo-image';
import { useState } from 'react';
import type { ImageStyle } from 'react-native';
import { PAPER } from '../../utils/tokens';

const LETTER_PAPER = 8.5 / 11;

interface Props {
  /** A `data:` URI. Nothing else is shown, so a picture can never make a request. */
  uri: string;
  label: string;
  /** The shape to keep free until the picture's own is known. */
  aspectRatio?: number;
  style?: ImageStyle;
}

/** Part of the user's letter, as wide as its place. It is never cached on disk. */
export function Picture({ uri, label, aspectRatio = LETTER_PAPER, style }: Props) {
  const [measured, setMeasured] = useState<number>();
  if (!uri.startsWith('data:image/')) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      accessible
      cachePolicy="none"
      contentFit="contain"
      onLoad={({ source }) => setMeasured(source.width / source.height)}
      style={[{ width: '100%', aspectRatio: measured ?? aspectRatio, backgroundColor: PAPER }, style]}
    />
  );
}
