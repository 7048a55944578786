import type { Doubt, Explanation } from '@notice/core';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWords } from '../../hooks/useWords';
import type { Notice } from '../../utils/records';
import { Button, Callout, Stack, Text } from '../ui';
import { Crop } from './Crop';

const CURED_BY_NEW_PAGES: Doubt['reason'][] = [
  'page-blurry',
  'page-blank',
  'page-missing',
  'several-letters',
  'pdf-form',
  'date-missing',
  'date-unreadable',
];

/** What we are unsure of, why, and the way to put it right. */
export function Warning({ notice, warning }: { notice: Notice; warning: NonNullable<Explanation['warning']> }) {
  const { explanation } = useWords().words;
  const { navigate } = useAppNavigation();
  const params = { noticeId: notice.id };
  const reasons = warning.reasons.map(({ reason }) => reason);

  return (
    <Callout tone="caution" title={warning.text} testID="uncertainty">
      {warning.reasons.map(({ text, crop, page }, index) => (
        <Stack key={index} gap="sm">
          <Text>{text}</Text>
          <Crop crop={crop} page={page} />
        </Stack>
      ))}
      <Stack gap="sm">
        {notice.pages.length > 0 && (
          <Button
            variant="secondary"
            icon="letter"
            label={explanation.seeLetter}
            onPress={() => navigate('Pages', params)}
          />
        )}
        {!notice.sample && reasons.some((reason) => CURED_BY_NEW_PAGES.includes(reason)) && (
          <Button
            variant="secondary"
            icon="camera"
            label={explanation.fixPages}
            onPress={() => navigate('Capture', params)}
          />
        )}
        {reasons.includes('kind-unsure') && (
          <Button variant="quiet" label={explanation.kinds.title} onPress={() => navigate('PickKind', params)} />
        )}
      </Stack>
    </Callout>
  );
}
