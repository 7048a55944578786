import { ABOUT_A_MISSING_DATE, type Doubt, type Explanation, type Facts } from '@notice/core';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWords } from '../../hooks/useWords';
import type { Notice } from '../../utils/records';
import { Button, Callout, Stack, Text } from '../ui';
import { AddDate } from './AddDate';
import { Crop } from './Crop';

const CURED_BY_NEW_PAGES: Doubt['reason'][] = [
  'page-blurry',
  'page-covered',
  'page-blank',
  'page-missing',
  'several-letters',
  'pdf-form',
  'date-missing',
  'date-unreadable',
];

interface Props {
  notice: Notice;
  facts: Facts;
  warning: NonNullable<Explanation['warning']>;
}

/** What we are unsure of, why, and the way to put it right. */
export function Warning({ notice, facts, warning }: Props) {
  const { explanation } = useWords().words;
  const { navigate } = useAppNavigation();
  const params = { noticeId: notice.id };
  const reasons = warning.reasons.map(({ reason }) => reason);

  return (
    <Callout tone="caution" title={warning.text} testID="uncertainty">
      {warning.reasons.map(({ text, crop, page }, index) => (
        <Stack key={index} gap="sm">
          <Text>{text}</Text>
          <Crop smallPrint crop={crop} page={page} />
        </Stack>
      ))}
      <Stack gap="sm">
        {reasons.some((reason) => ABOUT_A_MISSING_DATE.includes(reason)) && (
          <AddDate noticeId={notice.id} facts={facts} />
        )}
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
