import type { SteepGround } from '@core/content/terrain';
import type { Tour } from '@core/content/tour';
import { STEEP_FROM_DEG } from '@core/map/slopeClasses';
import { useFormat } from '@i18n/useFormat';
import { Callout } from '@ui/Callout';
import { Card } from '@ui/Card';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { useTranslation } from 'react-i18next';
import { AspectRose } from './AspectRose';
import { SteepSections } from './SteepSections';

function Known({ tour, ground }: { tour: Tour; ground: SteepGround }) {
  const { t } = useTranslation('tour', { keyPrefix: 'steep' });
  const scope = { degrees: STEEP_FROM_DEG, corridor: useFormat().metres(ground.corridorM) };
  if (ground.sections.length === 0) {
    return <Callout icon="angle-acute" title={t('none', scope)} detail={t('beyond')} />;
  }
  return (
    <>
      <Text kind="small" colour="caption">
        {t('scope', scope)} {t('beyond')}
      </Text>
      <Card>
        <Text kind="label">{t('rose')}</Text>
        <AspectRose rose={ground.rose} />
      </Card>
      <SteepSections tour={tour} sections={ground.sections} />
    </>
  );
}

/** Facts about the terrain. They are never summed up into a rating. */
export function SteepGroundSection({ tour }: { tour: Tour }) {
  const { t } = useTranslation('tour', { keyPrefix: 'steep' });
  return (
    <Section title={t('title')}>
      {tour.steepGround ? (
        <Known tour={tour} ground={tour.steepGround} />
      ) : (
        <Callout icon="help-circle-outline" title={t('unknown')} detail={t('unknownDetail')} />
      )}
    </Section>
  );
}
