import {useQuery} from '@tanstack/react-query';

import type {FakeDevice} from '../../fakes/FakeDevice';
import {listEmails} from '../devApi';
import {findSignInDeepLink} from '../signInLink';

const POLL_INTERVAL_MS = 2000;

export function Inbox({device}: {device: FakeDevice}) {
  const {data: emails = []} = useQuery({
    queryKey: ['emails'],
    queryFn: listEmails,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <section>
      <h2>Received emails</h2>
      {emails.length === 0 && <p>Sign-in codes arrive here.</p>}
      {emails.map((email, index) => {
        const deepLink = findSignInDeepLink(email.text);
        return (
          <details key={email.id} open={index === 0}>
            <summary>{email.subject}</summary>
            <p>To {email.recipient}</p>
            {deepLink && (
              <button onClick={() => device.openDeepLink(deepLink)}>
                Open the link in the app
              </button>
            )}
            <pre>{email.text}</pre>
          </details>
        );
      })}
    </section>
  );
}
