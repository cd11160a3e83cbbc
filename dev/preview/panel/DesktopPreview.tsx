import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useRef, useState} from 'react';

import {DemoAccounts} from './DemoAccounts';
import {DeviceActivity} from './DeviceActivity';
import {DeviceSettings} from './DeviceSettings';
import {Inbox} from './Inbox';
import './panel.css';
import {useFakeDevice} from './useFakeDevice';

const queryClient = new QueryClient();

/** The app in a phone frame, beside the controls for its fake device. */
export function DesktopPreview() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isSmallPhone, setIsSmallPhone] = useState(false);
  const device = useFakeDevice(frameRef);

  function restartApp(parameters: Record<string, string> = {}) {
    frameRef.current!.src = `/?${new URLSearchParams(parameters)}`;
  }

  function eraseDevice() {
    localStorage.clear();
    restartApp();
  }

  return (
    <QueryClientProvider client={queryClient}>
      <iframe
        ref={frameRef}
        title="Setlight"
        className={isSmallPhone ? 'phone small' : 'phone'}
        src={`/${window.location.search}`}
        allow="autoplay"
      />
      <aside className="panel">
        <h1>Setlight preview</h1>
        <div className="buttons">
          <button onClick={() => restartApp()}>Restart app</button>
          <button onClick={eraseDevice}>Erase device</button>
          <button onClick={() => setIsSmallPhone(!isSmallPhone)}>
            {isSmallPhone ? 'Large phone' : 'Small phone'}
          </button>
        </div>
        <DemoAccounts onSelect={account => restartApp({account})} />
        {device && (
          <>
            <DeviceSettings device={device} />
            <Inbox device={device} />
            <DeviceActivity device={device} />
          </>
        )}
      </aside>
    </QueryClientProvider>
  );
}
