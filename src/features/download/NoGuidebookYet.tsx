import { EmptyPanel } from '@ui/EmptyPanel';
import { ScrollColumn } from '@ui/ScrollColumn';
import { useTranslation } from 'react-i18next';
import { DownloadStatus } from './DownloadStatus';

/** For a screen that cannot know its region before the first download. */
export function NoGuidebookYet() {
  const { t } = useTranslation('download');
  return (
    <ScrollColumn>
      <EmptyPanel title={t('noGuidebook.title')} detail={t('noGuidebook.detail')}>
        <DownloadStatus />
      </EmptyPanel>
    </ScrollColumn>
  );
}
