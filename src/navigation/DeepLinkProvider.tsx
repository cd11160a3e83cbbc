import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {useServices} from '../services/ServicesProvider';
import {parseDeepLink, type DeepLink} from './deepLinks';

type PendingLinks = {
  /** The newest unopened link to each route. */
  links: DeepLink[];
  removeLink: (link: DeepLink) => void;
};

const PendingLinksContext = createContext<PendingLinks>({
  links: [],
  removeLink: () => {},
});

/** Holds incoming links until their screen exists, across sign-in. */
export function DeepLinkProvider({children}: {children: ReactNode}) {
  const services = useServices();
  const [links, setLinks] = useState<DeepLink[]>([]);

  useEffect(() => {
    function addUrl(url: string | null) {
      const link = url && parseDeepLink(url);
      if (link) {
        setLinks(current => [
          ...current.filter(other => other.name !== link.name),
          link,
        ]);
      }
    }
    services.links.getInitialUrl().then(addUrl);
    return services.links.subscribeToUrls(addUrl);
  }, [services]);

  const pendingLinks = useMemo<PendingLinks>(
    () => ({
      links,
      removeLink: link =>
        setLinks(current => current.filter(other => other !== link)),
    }),
    [links],
  );

  return (
    <PendingLinksContext value={pendingLinks}>{children}</PendingLinksContext>
  );
}

export function usePendingLinks(): PendingLinks {
  return useContext(PendingLinksContext);
}
