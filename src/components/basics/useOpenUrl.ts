import {useServices} from '../../services/ServicesProvider';
import {showToast} from '../feedback/toast';

/** Opens a URL outside the app, with a toast when no app can open it. */
export function useOpenUrl(): (url: string) => void {
  const {links} = useServices();
  return url => {
    links
      .openUrl(url)
      .catch(() =>
        showToast('That link couldn’t be opened.', {tone: 'danger'}),
      );
  };
}
