import {useCallback} from 'react';

import {ActionRow, RowGroup} from 'components/content/ActionRows';
import {Card} from 'components/content/Card';
import {Column} from 'components/core';
import {SAMPLE_PLACES} from 'wording/samplePlaces';

interface Props {
  onPick: (query: string) => void;
}

const Suggestion = ({query, shows, onPick}: Props & (typeof SAMPLE_PLACES)[number]) => {
  const pick = useCallback(() => onPick(query), [onPick, query]);
  return <ActionRow label={query} value={shows} onPress={pick} />;
};

export const SamplePlaces = ({onPick}: Props) => (
  <Column>
    <Card title="Sample places to try" ruled={false} />
    <RowGroup>
      {SAMPLE_PLACES.map(place => (
        <Suggestion key={place.query} {...place} onPick={onPick} />
      ))}
    </RowGroup>
  </Column>
);
