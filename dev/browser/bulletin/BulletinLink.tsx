import type { BulletinViewProps } from '@core/bulletin/bulletinView';
import { useFormat } from '@i18n/useFormat';
import { EmptyPanel } from '@ui/EmptyPanel';
import { PillButton } from '@ui/PillButton';
import { ScrollColumn } from '@ui/ScrollColumn';
import { Text } from '@ui/Text';
import { useEffect } from 'react';

const WORDS = {
  en: {
    title: 'The official page',
    detail: 'On a phone it shows here. A browser opens it in a new tab.',
    open: 'Open the bulletin',
  },
  de: {
    title: 'Die offizielle Seite',
    detail: 'Auf dem Handy erscheint sie hier. Im Browser öffnet sie sich in einem neuen Tab.',
    open: 'Lagebericht öffnen',
  },
};

/** Stands in for the web view, which a browser lacks. */
export function BulletinLink({ url, onLoaded, onLeave }: BulletinViewProps) {
  const { title, detail, open } = WORDS[useFormat().language];
  useEffect(() => onLoaded(), [onLoaded]);
  return (
    <ScrollColumn>
      <EmptyPanel icon="web" title={title} detail={detail}>
        <PillButton icon="open-in-new" label={open} onPress={() => onLeave(url)} />
        <Text kind="caption" centred>
          {url}
        </Text>
      </EmptyPanel>
    </ScrollColumn>
  );
}
