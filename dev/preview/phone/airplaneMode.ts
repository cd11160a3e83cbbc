import type {FakeDevice} from '../../fakes/FakeDevice';

/**
 * Fails the app's requests and closes its sockets while airplane mode is on.
 * The page itself still loads, so the app can restart while offline.
 */
export function enforceAirplaneMode(device: FakeDevice): void {
  const openSockets = new Set<WebSocket>();

  function applyDeviceState() {
    const {isAirplaneMode} = device.state;
    document.documentElement.classList.toggle('airplane-mode', isAirplaneMode);
    if (isAirplaneMode) {
      openSockets.forEach(socket => socket.close());
    }
  }

  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body?: XMLHttpRequestBodyInit | null) {
      if (device.state.isAirplaneMode) {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      } else {
        super.send(body);
      }
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      openSockets.add(this);
      this.addEventListener('close', () => openSockets.delete(this));
      applyDeviceState();
    }
  };

  applyDeviceState();
  device.stateChanges.subscribe(applyDeviceState);
}
