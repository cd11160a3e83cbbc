import {useQuery} from '@tanstack/react-query';

import {listDemoAccounts} from '../devApi';

interface DemoAccountsProps {
  onSelect: (email: string) => void;
}

export function DemoAccounts({onSelect}: DemoAccountsProps) {
  const accounts = useQuery({
    queryKey: ['accounts'],
    queryFn: listDemoAccounts,
  });
  return (
    <section>
      <h2>Sign in as</h2>
      {accounts.isError && <p>The API is not answering.</p>}
      <div className="buttons">
        {accounts.data?.map(({email, label}) => (
          <button key={email} title={email} onClick={() => onSelect(email)}>
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
