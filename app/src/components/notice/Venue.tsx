import type { Detail } from '@notice/core';
import { useWords } from '../../hooks/useWords';
import { Divider, IconLine, Stack, Text } from '../ui';

/** Where and how to attend. An address has no crop to prove it, so the reader is sent to the letter. */
export function Venue({ venue }: { venue: Detail[] }) {
  const { explanation } = useWords().words;
  const values = venue.flatMap((detail) => detail.values);
  return (
    <>
      <Divider />
      <Stack gap="xs">
        {values.map(({ text, quoted }) =>
          quoted ? (
            <IconLine key={text} icon="place" language="en" selectable>
              {text}
            </IconLine>
          ) : (
            <IconLine key={text} icon="info" bold>
              {text}
            </IconLine>
          ),
        )}
        {values.some(({ quoted }) => quoted) && (
          <Text variant="small" color="muted">
            {explanation.checkPlace}
          </Text>
        )}
      </Stack>
    </>
  );
}
