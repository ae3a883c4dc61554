import { measured } from '@core/geo/measuredLine';
import { usePreference } from '@state/preferences';
import { useTour } from '@state/content/tour';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { Choice } from './Choice';
import { useWalk } from './walk';

export function WalkControls() {
  const view = useTour(usePreference('following')?.tourId);
  const walk = useWalk();
  if (view.status !== 'open') {
    return (
      <Section title="Walk">
        <Text kind="caption">Follow a tour in the app, then walk along it from here.</Text>
      </Section>
    );
  }

  const { tour } = view;
  const climbM = measured(tour.ascentLine).lengthM;
  const isWalked = tour.id === walk.tour?.id;
  const setting = (name: 'walkedM' | 'metresASecond' | 'noiseM' | 'detourM') => ({
    value: walk[name],
    onChange: (value: number) =>
      useWalk.setState({
        tour,
        walkedM: isWalked ? walk.walkedM : 0,
        [name]: value,
      }),
  });
  return (
    <Section title={`Walk: ${tour.name}`}>
      <Choice
        label="Go to"
        options={[
          ['Parking', 0],
          ['Halfway up', climbM / 2],
          ['Summit', climbM],
        ]}
        {...setting('walkedM')}
        value={isWalked ? walk.walkedM : NaN}
      />
      <Choice
        label="Speed"
        options={[
          ['Stand', 0],
          ['1 m/s', 1],
          ['10 m/s', 10],
          ['40 m/s', 40],
          ['Back', -10],
        ]}
        {...setting('metresASecond')}
      />
      <Choice
        label="Noise"
        options={[
          ['None', 0],
          ['10 m', 10],
          ['30 m', 30],
        ]}
        {...setting('noiseM')}
      />
      <Choice
        label="Detour"
        options={[
          ['On the line', 0],
          ['150 m', 150],
          ['800 m', 800],
        ]}
        {...setting('detourM')}
      />
    </Section>
  );
}
