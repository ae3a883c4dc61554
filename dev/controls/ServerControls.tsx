import { databaseOf } from '@state/database';
import { queryClientOf } from '@state/queries';
import { useServices } from '@state/services';
import { syncControlOf } from '@state/sync/syncControl';
import { PillButton } from '@ui/PillButton';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { useEffect, useState } from 'react';
import type { ReceiptCheck } from '../host/devServer';
import { Choice } from './Choice';
import { useControls } from './controls';

function WeatherChoice() {
  const services = useServices();
  const isLive = useControls((state) => state.liveWeather);

  /** The saved forecasts go, or they would be shown for another hour. */
  async function choose(liveWeather: boolean) {
    useControls.setState({ liveWeather });
    await databaseOf(services).transaction((sql) => sql.run('DELETE FROM forecasts'));
    await queryClientOf(services).resetQueries({ queryKey: ['forecast'] });
  }

  return (
    <Choice
      label="Forecasts"
      options={[
        ['Invented', false],
        ['Live service', true],
      ]}
      value={isLive}
      onChange={choose}
    />
  );
}

export function ServerControls() {
  const services = useServices();
  const { serverUrl } = services.setup;
  const [receipts, setReceipts] = useState<ReceiptCheck>('check');
  const [answer, setAnswer] = useState('');

  useEffect(() => {
    fetch(`${serverUrl}/dev/receipts`)
      .then((reply) => reply.json())
      .then((server: { receipts: ReceiptCheck }) => setReceipts(server.receipts))
      .catch((error) => setAnswer(String(error)));
  }, [serverUrl]);

  async function order(path: string) {
    setAnswer('Working…');
    const reply = fetch(`${serverUrl}/dev/${path}`, { method: 'POST' });
    setAnswer(await reply.then((response) => response.text(), String));
  }

  return (
    <Section title="Server">
      <Choice<ReceiptCheck>
        label="Receipts"
        options={[
          ['Checked', 'check'],
          ['Refused (403)', 'refuse'],
          ['Outage (503)', 'outage'],
        ]}
        value={receipts}
        onChange={(next) => {
          setReceipts(next);
          void order(`receipts/${next}`);
        }}
      />
      <WeatherChoice />
      <PillButton
        label="Publish a new version"
        variant="outlined"
        size="least"
        onPress={() => order('publish').then(() => syncControlOf(services).request())}
      />
      <Text kind="caption" aria-live="polite">
        {answer}
      </Text>
    </Section>
  );
}
