import { Form, useField } from 'react-final-form';
import { useParams } from '../../hooks/useAppNavigation';
import { useKindChoice, useKindGroups } from '../../hooks/useKindChoice';
import { useWords } from '../../hooks/useWords';
import { Icon, List, ListRow, Screen, Stack, Text, TextField } from '../ui';

export function PickKindScreen() {
  const { kinds } = useWords().words.explanation;
  return (
    <Form onSubmit={() => {}} subscription={{}}>
      {() => (
        <Screen title={kinds.title} intro={kinds.intro}>
          <TextField name="query" purpose="search" label={kinds.search} />
          <Kinds />
        </Screen>
      )}
    </Form>
  );
}

function Kinds() {
  const { none } = useWords().words.explanation.kinds;
  const groups = useKindGroups(useField<string>('query').input.value);
  const { current, choose } = useKindChoice(useParams<'PickKind'>()?.noticeId);
  if (groups.length === 0) return <Text role="alert">{none}</Text>;

  return groups.map(({ sender, kinds }) => (
    <Stack key={sender}>
      <Text bold level={2}>
        {sender}
      </Text>
      <List>
        {kinds.map(({ id, plain, official }) => (
          <ListRow
            key={id}
            title={plain}
            subtitle={official}
            bold
            trailing={id === current ? <Icon name="done" color="action" /> : undefined}
            onPress={() => void choose(id)}
          />
        ))}
      </List>
    </Stack>
  ));
}
