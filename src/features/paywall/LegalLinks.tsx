import { useRegion } from '@state/content/catalogue';
import { useServices } from '@state/services';
import { TextAction } from '@ui/TextAction';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../common/LinkRow';
import { useOpenLink } from '../common/useOpenLink';
import { STORE_TERMS_URL } from './storeLinks';

/** The publisher's documents or, without an imprint, the store's terms and our own privacy page. */
export function LegalLinks() {
  const { t } = useTranslation('paywall');
  const router = useRouter();
  const openLink = useOpenLink();
  const { platform } = useServices().setup;
  const publisher = useRegion()?.publisher;
  return (
    <LinkRow>
      <TextAction
        role="link"
        label={t('terms')}
        onPress={() => openLink(publisher?.termsUrl ?? STORE_TERMS_URL[platform])}
      />
      <TextAction
        role="link"
        label={t('privacy')}
        onPress={() => (publisher ? openLink(publisher.privacyUrl) : router.navigate('/privacy'))}
      />
    </LinkRow>
  );
}
