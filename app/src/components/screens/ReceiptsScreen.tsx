import { CASE_STATUS_URL } from '@notice/core';
import { useState } from 'react';
import { newReceipt, useReceipts, type ReceiptDraft } from '../../hooks/useReceipts';
import { useWords } from '../../hooks/useWords';
import { ReceiptDialog } from '../device/ReceiptDialog';
import { Button, Card, Divider, EmptyState, OfficialLink, Row, Screen, Stack, Text } from '../ui';

export function ReceiptsScreen() {
  const { common, home, device } = useWords().words;
  const { receipts: words } = device;
  const { receipts, copy, remove } = useReceipts();
  const [editing, setEditing] = useState<ReceiptDraft>();

  return (
    <Screen
      title={home.receipts}
      intro={words.intro}
      footer={<Button icon="add" label={words.add} onPress={() => setEditing(newReceipt())} />}
    >
      {!receipts.length && <EmptyState icon="receipt" title={words.empty} message={words.hint} />}
      {receipts.map((receipt) => (
        <Card key={receipt.id} gap="xs" style={{ paddingBottom: 0 }}>
          <Stack gap="xs">
            <Text variant="heading" language="en" selectable>
              {receipt.value}
            </Text>
            {!!receipt.label && <Text color="muted">{receipt.label}</Text>}
          </Stack>
          <Row wrap gap="xl" style={{ rowGap: 0 }}>
            <Button compact variant="quiet" icon="copy" label={words.copy} onPress={() => copy(receipt)} />
            <Button compact variant="quiet" icon="edit" label={common.edit} onPress={() => setEditing(receipt)} />
            <Button compact variant="quiet" icon="delete" label={common.delete} onPress={() => remove(receipt)} />
          </Row>
          <Divider />
          <OfficialLink title={words.check} url={CASE_STATUS_URL} />
        </Card>
      ))}
      {editing && <ReceiptDialog receipt={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
