import { matchesSearch, searchWords } from '@core/search/search';
import { useListedTours } from '@state/content/catalogue';
import { SearchField } from '@ui/SearchField';
import { Section } from '@ui/Section';
import { useState } from 'react';
import { Choice, Control } from './Choice';
import { useControls } from './controls';
import { stepOut } from './stepOut';
import { endWalk } from './walk';

const STARTS_OFFERED = 3;

function StartChooser() {
  const [query, setQuery] = useState('');
  const position = useControls((state) => state.position);
  const words = searchWords(query);
  const tours = useListedTours().filter(({ searchText }) => matchesSearch(searchText, words));
  return (
    <>
      <SearchField label="Find a start" clearLabel="Clear" value={query} onChange={setQuery} />
      <Choice
        label={`Now at ${position.lat.toFixed(4)}, ${position.lon.toFixed(4)}`}
        options={tours
          .slice(0, query ? STARTS_OFFERED : 0)
          .map(({ card }) => [card.name, card.startPoint])}
        value={position}
        onChange={(start) => {
          endWalk();
          useControls.setState({ positionSource: 'simulated', position: start, altitudeM: null });
          stepOut();
        }}
      />
    </>
  );
}

export function PositionControls() {
  return (
    <Section title="Position">
      <StartChooser />
      <Control
        name="positionSource"
        label="Source"
        options={[
          ['Simulated', 'simulated'],
          ['This device', 'device'],
        ]}
      />
      <Control
        name="locationAccess"
        label="Permission"
        options={[
          ['Not asked', 'unasked'],
          ['Precise', 'precise'],
          ['Approximate', 'approximate'],
          ['Denied', 'denied'],
        ]}
      />
      <Control
        name="accuracyM"
        label="Accuracy"
        options={[
          ['8 m', 8],
          ['40 m', 40],
          ['250 m', 250],
          ['Unknown', null],
        ]}
      />
      <Control
        name="gpsSilent"
        label="Receiver"
        options={[
          ['Reports', false],
          ['Silent', true],
        ]}
      />
    </Section>
  );
}
