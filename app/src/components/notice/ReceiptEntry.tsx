import { useNoticeWords } from '../../hooks/useNoticeWords';
import { useReceipts } from '../../hooks/useReceipts';
import { useWords } from '../../hooks/useWords';
import type { Notice } from '../../utils/records';
import { Button, Icon, Row, Text } from '../ui';
import { Entry } from './DetailList';

export function ReceiptEntry({ notice, value }: { notice: Notice; value: string }) {
  const { explanation } = useWords().words;
  const { has, keep } = useReceipts();
  const { applicationOf } = useNoticeWords();
  const label = [notice.person, applicationOf(notice)].filter(Boolean).join(' · ');
  return (
    <Entry label={explanation.receipt}>
      <Text language="en" selectable>
        {value}
      </Text>
      {has(value) ? (
        <Row>
          <Icon name="done" color="action" size={22} />
          <Text variant="small">{explanation.receiptSaved}</Text>
        </Row>
      ) : (
        <Button
          compact
          variant="quiet"
          icon="add"
          label={explanation.saveReceipt}
          onPress={() => void keep(value, label)}
        />
      )}
    </Entry>
  );
}
