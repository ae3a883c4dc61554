import { DAY_MS, HOUR_MS } from '@core/time/calendar';
import { queryClientOf } from '@state/queries';
import { ServicesContext, type AppServices } from '@state/services';
import { QueryClientProvider } from '@tanstack/react-query';
import { ScrollColumn } from '@ui/ScrollColumn';
import { Section } from '@ui/Section';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StoreControls } from '../store/StoreControls';
import { Control } from './Choice';
import { PositionControls } from './PositionControls';
import { ServerControls } from './ServerControls';
import { WalkControls } from './WalkControls';

function PhoneControls() {
  return (
    <Section title="Phone">
      <Control
        name="network"
        label="Network"
        options={[
          ['On', 'on'],
          ['Slow', 'slow'],
          ['Hanging', 'hanging'],
          ['Off', 'off'],
        ]}
      />
      <Control
        name="clockOffsetMs"
        label="Clock"
        options={[
          ['Now', 0],
          ['+2 h', 2 * HOUR_MS],
          ['+12 h', 12 * HOUR_MS],
          ['+2 days', 2 * DAY_MS],
          ['+35 days', 35 * DAY_MS],
          ['−7 days', -7 * DAY_MS],
        ]}
      />
      <Control
        name="freeBytes"
        label="Free space"
        options={[
          ['Real', null],
          ['60 MB', 60e6],
          ['20 MB', 20e6],
        ]}
      />
      <Control
        name="textScale"
        label="Text size"
        options={[
          ['System', null],
          ['130%', 1.3],
          ['200%', 2],
          ['310%', 3.1],
        ]}
      />
    </Section>
  );
}

/** `children` stand above the switches. */
export function ControlPanel({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClientOf(services)}>
        <SafeAreaProvider>
          <ScrollColumn>
            {children}
            <PhoneControls />
            <PositionControls />
            <WalkControls />
            <StoreControls />
            <ServerControls />
          </ScrollColumn>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
