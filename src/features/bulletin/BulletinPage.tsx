import { useForeground, useOnline } from '@state/device';
import { useServices } from '@state/services';
import { EmptyPanel } from '@ui/EmptyPanel';
import { PillButton } from '@ui/PillButton';
import { ScrollColumn } from '@ui/ScrollColumn';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../common/useOpenLink';
import { Waiting } from '../common/Waiting';

interface Props {
  url: string;
  onReload(): void;
}

function OneLoad({ url, onReload }: Props) {
  const { t } = useTranslation(['bulletin', 'common']);
  const { Bulletin } = useServices().views;
  const openLink = useOpenLink();
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const onLoaded = useCallback(() => setHasLoaded(true), []);

  if (hasFailed) {
    return (
      <ScrollColumn>
        <EmptyPanel icon="web-off" title={t('failed')} detail={t('failedDetail')}>
          <PillButton label={t('common:retry')} onPress={onReload} />
          <PillButton label={t('inBrowser')} variant="outlined" onPress={() => openLink(url)} />
        </EmptyPanel>
      </ScrollColumn>
    );
  }
  return (
    <>
      {!hasLoaded && <Waiting label={t('loading')} />}
      <Bulletin
        url={url}
        onLoaded={onLoaded}
        onFailed={() => setHasFailed(true)}
        onLeave={openLink}
      />
    </>
  );
}

/** The page exists only while the app is online and in front, so an old one never shows again. */
export function BulletinPage(props: Props) {
  const { t } = useTranslation('bulletin');
  const online = useOnline();
  const foreground = useForeground();
  if (online) return foreground && <OneLoad {...props} />;
  return (
    <ScrollColumn>
      <EmptyPanel icon="cloud-off-outline" title={t('needsConnection')} detail={t('neverSaved')} />
    </ScrollColumn>
  );
}
