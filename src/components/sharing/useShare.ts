import {useServices} from '../../services/ServicesProvider';
import {formatNightDate} from '../../utils';
import {showToast} from '../feedback/toast';

type SharedProfile = {id: string; name: string};

type SharedEvent = {
  id: string;
  title: string;
  nightDate: string;
  venue: {name: string};
};

/** Opens the system share sheet with the link to a public page. */
export function useShare() {
  const {apiBaseUrl, sharing} = useServices();

  function sharePage(path: string, title: string, message: string) {
    sharing
      .shareLink({title, message, url: apiBaseUrl + path})
      .catch(() => showToast('That couldn’t be shared.', {tone: 'danger'}));
  }

  return {
    shareEvent: ({id, title, nightDate, venue}: SharedEvent) =>
      sharePage(
        `/e/${id}`,
        title,
        `${title}, ${formatNightDate(nightDate)} at ${venue.name}`,
      ),
    shareDj: ({id, name}: SharedProfile) =>
      sharePage(`/d/${id}`, name, `${name} on Setlight`),
    shareBrand: ({id, name}: SharedProfile) =>
      sharePage(`/b/${id}`, name, `${name} on Setlight`),
  };
}
