import type { Tour } from '@core/content/tour';
import { tourGpx } from '@core/export/tourGpx';
import { useRegion } from '@state/content/catalogue';
import { ActionRow } from '@ui/ActionRow';
import { RowGroup } from '@ui/RowGroup';
import { Section } from '@ui/Section';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanSheet } from './PlanSheet';
import { useSharing } from '../../common/useSharing';

export function TakeAlong({ tour }: { tour: Tour }) {
  const { t } = useTranslation(['tour', 'common']);
  const region = useRegion();
  const { shareFile } = useSharing();
  const [planning, setPlanning] = useState(false);

  function exportGpx() {
    const remark = region?.sample ? t('common:sampleEdition') : undefined;
    void shareFile(tourGpx(tour, { ascent: t('ascent'), descent: t('descent'), remark }));
  }

  return (
    <Section title={t('takeAlong.title')}>
      <RowGroup>
        <ActionRow
          icon="watch-export"
          title={t('takeAlong.gpx')}
          description={t('takeAlong.gpxDetail')}
          onPress={exportGpx}
        />
        <ActionRow
          icon="message-text-clock-outline"
          title={t('takeAlong.plan')}
          description={t('takeAlong.planDetail')}
          onPress={() => setPlanning(true)}
        />
      </RowGroup>
      {planning && region && (
        <PlanSheet tour={tour} region={region} onClose={() => setPlanning(false)} />
      )}
    </Section>
  );
}
