import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {useServices} from '../services/ServicesProvider';
import {parseDeepLink} from './deepLinks';
import {
  mergeLinks,
  readStoredLinks,
  writeStoredLinks,
  type PendingLink,
} from './pendingLinks';

type PendingLinks = {
  /** The newest unopened link to each route. */
  links: PendingLink[];
  removeLink: (link: PendingLink) => void;
};

const PendingLinksContext = createContext<PendingLinks>({
  links: [],
  removeLink: () => {},
});

/**
 * Holds incoming links until their screen exists, across sign-in and across a
 * restart: the system may end the app while the user reads the sign-in email.
 */
export function DeepLinkProvider({children}: {children: ReactNode}) {
  const services = useServices();
  const [links, setLinks] = useState<PendingLink[]>([]);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    function parseLinks(url: string | null): PendingLink[] {
      const link = url && parseDeepLink(url);
      const receivedAtMs = services.clock.getNow().getTime();
      return link ? [{...link, receivedAtMs}] : [];
    }
    async function restoreLinks() {
      const [storedLinks, initialUrl] = await Promise.all([
        readStoredLinks(services),
        services.links.getInitialUrl(),
      ]);
      setLinks(current =>
        mergeLinks([...storedLinks, ...parseLinks(initialUrl), ...current]),
      );
      setIsRestored(true);
    }
    restoreLinks().catch(services.crashReporter.recordError);
    return services.links.subscribeToUrls(url =>
      setLinks(current => mergeLinks([...current, ...parseLinks(url)])),
    );
  }, [services]);

  useEffect(() => {
    if (isRestored) {
      writeStoredLinks(services, links).catch(
        services.crashReporter.recordError,
      );
    }
  }, [isRestored, links, services]);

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
