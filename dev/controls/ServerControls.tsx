import { useServices } from '@state/services';
import { syncControlOf } from '@state/sync/syncControl';
import { PillButton } from '@ui/PillButton';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { useEffect, useState } from 'react';
import type { ReceiptCheck } from '../host/devServer';
import { Choice, Control } from './Choice';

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
      <Control
        name="liveWeather"
        label="Forecasts"
        options={[
          ['Invented', false],
          ['Live service', true],
        ]}
      />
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
