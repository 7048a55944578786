import type { ComponentProps } from 'react';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row } from './Layout';
import { Text } from './Text';

/** A small line of text behind its icon. */
export function IconLine({ icon, color, ...rest }: ComponentProps<typeof Text> & { icon: IconName }) {
  return (
    <Row style={{ gap: 6 }}>
      <Icon name={icon} color={color ?? 'muted'} size={18} />
      <Text variant="small" color={color} {...rest} />
    </Row>
  );
}
