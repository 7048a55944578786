import { useOfficialLink } from '../../hooks/useOfficialLink';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Text } from './Text';

/** The only way to a government site. It shows nothing for an address that is not on the allow-list. */
export function OfficialLink({ title, url }: { title: string; url: string }) {
  const link = useOfficialLink(url);
  if (!link) return null;
  return (
    <ListRow
      role="link"
      title={title}
      onPress={() => void link.open()}
      trailing={<Icon name="external" color="action" size={20} />}
    >
      <Text variant="small" color="action" language="en">
        {link.domain}
      </Text>
    </ListRow>
  );
}
