import { siteOf } from '@core/bulletin/linkFate';
import type { Region } from '@core/content/region';
import { useFormat } from '@i18n/useFormat';
import { useOnline } from '@state/device';
import { ActionRow } from '@ui/ActionRow';
import { Card } from '@ui/Card';
import { useToast } from '@ui/ToastHost';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

export function BulletinButton({ region }: { region: Region }) {
  const { t } = useTranslation('bulletin');
  const router = useRouter();
  const toast = useToast();
  const online = useOnline();
  const site = siteOf(useFormat().bookText(region.bulletinUrl)) ?? '';
  return (
    <Card flush>
      <ActionRow
        icon={online ? 'landslide-outline' : 'cloud-off-outline'}
        iconColour="text"
        title={t('title')}
        description={online ? t('official', { site }) : t('needsConnection')}
        onPress={() => (online ? router.navigate('/bulletin') : toast({ text: t('neverSaved') }))}
      />
    </Card>
  );
}
