import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNoticeStatus } from '../../hooks/useNotice';
import { useNoticeWords } from '../../hooks/useNoticeWords';
import { useWords } from '../../hooks/useWords';
import { dayOf } from '../../utils/noticeDates';
import type { Notice } from '../../utils/records';
import { shownStatus } from '../../utils/shownStatus';
import { IconLine, ListRow } from '../ui';
import { Person } from './Person';

const STATUS_LOOKS = {
  pending: { icon: 'clock', color: 'caution' },
  processing: { icon: 'retry', color: 'action' },
  explained: { icon: 'done', color: 'action' },
  unsure: { icon: 'warning', color: 'caution' },
  failed: { icon: 'warning', color: 'caution' },
} as const;

export function NoticeRow({ notice, ...rest }: { notice: Notice; trailing?: ReactNode; disabled?: boolean }) {
  const { device } = useWords().words;
  const navigation = useAppNavigation();
  const { titleOf, applicationOf, dayText } = useNoticeWords();
  const status = shownStatus(notice, useNoticeStatus(notice.id) ?? notice.status);
  const lines = [applicationOf(notice), notice.sample ? device.notices.sample : dayText(dayOf(notice))];
  const { icon, color } = STATUS_LOOKS[status];
  return (
    <ListRow
      testID="notice-row"
      title={titleOf(notice)}
      subtitle={lines.filter(Boolean).join('\n')}
      {...rest}
      onPress={() => navigation.navigate('Explanation', { noticeId: notice.id })}
    >
      <Person notice={notice} />
      <IconLine icon={icon} color={color}>
        {device.status[status]}
      </IconLine>
    </ListRow>
  );
}
