import { fill, formatDay } from '@notice/core';
import { useRef } from 'react';
import { View, type ScrollView } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRights } from '../../hooks/useRights';
import { useWords } from '../../hooks/useWords';
import { GuideSection } from '../rights/GuideSection';
import { Button, Chip, Disclaimer, List, ListRow, Row, Screen, Section, Text } from '../ui';

export function RightsScreen() {
  const { words, core } = useWords();
  const { help, common } = words;
  const navigation = useAppNavigation();
  const { sections, writtenOn } = useRights();
  const [urgent, ...others] = sections;
  const scroller = useRef<ScrollView>(null);
  const tops = useRef(new Map<string, number>());
  const jumpTo = (id: string) => scroller.current?.scrollTo({ y: tops.current.get(id), animated: false });

  return (
    <Screen
      title={common.rights}
      intro={core.rights.intro}
      scrollRef={scroller}
      footer={<Button icon="card" label={help.card.title} onPress={() => navigation.navigate('RightsCard')} />}
    >
      {urgent && <GuideSection urgent section={urgent} />}
      <List>
        <ListRow icon="family" title={help.plan.title} onPress={() => navigation.navigate('FamilyPlan')} />
        <ListRow icon="attorney" title={common.findHelp} onPress={() => navigation.navigate('Attorneys')} />
      </List>
      <Section title={help.rights.more}>
        <Row wrap>
          {others.map(({ id, title }) => (
            <Chip key={id} role="button" label={title} onPress={() => jumpTo(id)} />
          ))}
        </Row>
      </Section>
      {others.map((section) => (
        <View key={section.id} onLayout={({ nativeEvent }) => tops.current.set(section.id, nativeEvent.layout.y)}>
          <GuideSection section={section} />
        </View>
      ))}
      <Text variant="small" color="muted">
        {fill(core.rights.checked, { date: formatDay(writtenOn, core, { weekday: false }) })}
      </Text>
      <Disclaimer />
    </Screen>
  );
}
