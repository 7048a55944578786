import type { ReactNode } from 'react';
import { space } from '../../utils/tokens';
import { IconBadge } from './Icon';
import type { IconName } from './icons';
import { Stack } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <Stack gap="lg" style={{ paddingVertical: space.lg }}>
      <Stack gap="sm" style={{ alignItems: 'center' }}>
        <IconBadge name={icon} size={64} />
        <Text variant="heading" center>
          {title}
        </Text>
        {!!message && (
          <Text color="muted" center>
            {message}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}
