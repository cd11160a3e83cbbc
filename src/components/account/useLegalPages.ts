import {useServices} from '../../services/ServicesProvider';
import {useOpenUrl} from '../basics/useOpenUrl';

export function useLegalPages() {
  const {apiBaseUrl} = useServices();
  const openUrl = useOpenUrl();
  return {
    openTerms: () => openUrl(`${apiBaseUrl}/terms`),
    openPrivacyPolicy: () => openUrl(`${apiBaseUrl}/privacy`),
  };
}
