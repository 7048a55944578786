import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNoticeStatus } from '../../hooks/useNotice';
import { useNoticeWords } from '../../hooks/useNoticeWords';
import { useWords } from '../../hooks/useWords';
import { dayOf } from '../../utils/noticeDates';
import type { Notice } from '../../utils/records';
import { Icon, ListRow, Row, Text } from '../ui';

const STATUS_LOOKS = {
  pending: { icon: 'clock', color: 'caution' },
  processing: { icon: 'retry', color: 'action' },
  explained: { icon: 'done', color: 'action' },
  failed: { icon: 'warning', color: 'caution' },
} as const;

export function NoticeRow({ notice, ...rest }: { notice: Notice; trailing?: ReactNode; disabled?: boolean }) {
  const { device } = useWords().words;
  const navigation = useAppNavigation();
  const { titleOf, dayText } = useNoticeWords();
  const stored = useNoticeStatus(notice.id) ?? notice.status;
  const status = stored === 'explained' && notice.facts?.kind === 'unreadable' ? 'failed' : stored;
  const { icon, color } = STATUS_LOOKS[status];
  return (
    <ListRow
      testID="notice-row"
      title={titleOf(notice)}
      subtitle={notice.sample ? device.notices.sample : dayText(dayOf(notice))}
      {...rest}
      onPress={() => navigation.navigate('Explanation', { noticeId: notice.id })}
    >
      <Row gap="xs">
        <Icon name={icon} color={color} size={18} />
        <Text variant="small" color={color}>
          {device.status[status]}
        </Text>
      </Row>
    </ListRow>
  );
}
