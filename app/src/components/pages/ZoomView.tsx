import { fill } from '@notice/core';
import { useMemo, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { dataUri } from '../../utils/dataUri';
import { radius, space } from '../../utils/tokens';
import { Button, Directed, Picture, Row, Stack } from '../ui';

const MAX_ZOOM = 4;
const tabIndex = Platform.select({ web: 0 as const });

/** Pictures of pages, one under the other. */
export function ZoomView({
  pictures,
  firstNumber = 1,
}: {
  pictures: { bytes: Uint8Array; mime: string }[];
  firstNumber?: number;
}) {
  const { capture, explanation } = useWords().words;
  const { colors } = useTheme();
  const [zoom, setZoom] = useState(1);
  const [width, setWidth] = useState(0);
  const uris = useMemo(() => pictures.map(dataUri), [pictures]);

  return (
    <Stack style={{ flex: 1 }}>
      <Directed
        direction="ltr"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ flex: 1, overflow: 'hidden', borderRadius: radius.sm, backgroundColor: colors.hairline }}
      >
        <ScrollView horizontal tabIndex={tabIndex}>
          <ScrollView tabIndex={tabIndex} maximumZoomScale={MAX_ZOOM}>
            <View style={{ width: width * zoom, gap: space.sm, padding: space.xs }}>
              {uris.map((uri, index) => (
                <Picture key={index} uri={uri} label={fill(capture.page, { number: firstNumber + index })} />
              ))}
            </View>
          </ScrollView>
        </ScrollView>
      </Directed>
      <Row wrap style={{ justifyContent: 'center' }}>
        <Button
          compact
          variant="secondary"
          icon="zoomOut"
          label={explanation.pages.zoomOut}
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <Button
          compact
          variant="secondary"
          icon="zoomIn"
          label={explanation.pages.zoomIn}
          disabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
      </Row>
    </Stack>
  );
}
