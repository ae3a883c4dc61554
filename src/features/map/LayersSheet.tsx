import { usePreference, useSetPreferences } from '@state/preferences';
import { useServices } from '@state/services';
import { ToggleRow } from '@ui/ActionRow';
import { RowGroup } from '@ui/RowGroup';
import { Segments } from '@ui/Segments';
import { Sheet } from '@ui/Sheet';
import { useTranslation } from 'react-i18next';

const STYLES = ['terrain', 'standard'] as const;

export function LayersSheet({ open, onClose }: { open: boolean; onClose(): void }) {
  const { t } = useTranslation(['map', 'common']);
  const hasGoogle = useServices().views.GoogleMap !== null;
  const setPreferences = useSetPreferences();
  const layer = usePreference('mapLayer');
  const slope = usePreference('slopeShading');
  const preferOffline = usePreference('preferOfflineMap');
  return (
    <Sheet open={open} title={t('layers.title')} closeLabel={t('common:close')} onClose={onClose}>
      <Segments
        label={t('layers.style')}
        options={STYLES.map((value) => ({ value, label: t(`layers.${value}`) }))}
        value={layer}
        onChange={(mapLayer) => setPreferences({ mapLayer })}
      />
      <RowGroup>
        <ToggleRow
          title={t('slope.title')}
          description={t('slope.detail')}
          on={slope}
          onChange={(slopeShading) => setPreferences({ slopeShading })}
        />
        {hasGoogle && (
          <ToggleRow
            title={t('common:offlineMap.always')}
            description={t('common:offlineMap.detail')}
            on={preferOffline}
            onChange={(preferOfflineMap) => setPreferences({ preferOfflineMap })}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
