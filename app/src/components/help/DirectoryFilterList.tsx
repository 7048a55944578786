import { LANGUAGE_NAMES, LANGUAGES, STATE_NAMES, STATES } from '@notice/core';
import { useState } from 'react';
import type { DirectoryFilters } from '../../hooks/useDirectory';
import { useWords } from '../../hooks/useWords';
import { Button, Chip, Dialog, List, ListRow, Row, Text, Toggle } from '../ui';

interface Props {
  filters: DirectoryFilters;
  onChange(change: DirectoryFilters): void;
}

export function DirectoryFilterList({ filters: { state, language, lowCost = false }, onChange }: Props) {
  const { help, common } = useWords().words;
  const { directory } = help;
  const [asking, setAsking] = useState<'state' | 'language'>();
  const close = () => setAsking(undefined);
  const choose = (change: DirectoryFilters) => () => {
    onChange(change);
    close();
  };

  return (
    <>
      <List>
        <ListRow
          icon="place"
          title={directory.state}
          subtitle={state ? STATE_NAMES[state] : directory.chooseState}
          onPress={() => setAsking('state')}
        />
        <ListRow
          icon="language"
          title={directory.language}
          subtitle={language ? LANGUAGE_NAMES[language] : directory.anyLanguage}
          onPress={() => setAsking('language')}
        />
        <Toggle label={directory.lowCost} value={lowCost} onChange={(value) => onChange({ lowCost: value })} />
      </List>
      {asking && (
        <Dialog title={directory[asking]} onClose={close}>
          {asking === 'state' && <Text>{directory.stateHint}</Text>}
          <Row wrap role="radiogroup" aria-label={directory[asking]}>
            {asking === 'state'
              ? STATES.map((code) => (
                  <Chip
                    key={code}
                    role="radio"
                    language="en"
                    label={STATE_NAMES[code]}
                    selected={code === state}
                    onPress={choose({ state: code })}
                  />
                ))
              : [undefined, ...LANGUAGES].map((code) => (
                  <Chip
                    key={code ?? 'any'}
                    role="radio"
                    language={code}
                    label={code ? LANGUAGE_NAMES[code] : directory.anyLanguage}
                    selected={code === language}
                    onPress={choose({ language: code })}
                  />
                ))}
          </Row>
          <Button variant="secondary" label={common.close} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
