import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function FieldError({ message }: { message: string }) {
  return (
    <Row role="alert" aria-live="assertive">
      <Icon name="warning" color="danger" size={20} />
      <Text variant="small" color="danger" bold>
        {message}
      </Text>
    </Row>
  );
}
