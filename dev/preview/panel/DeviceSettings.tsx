import type {FakeDevice} from '../../fakes/FakeDevice';

export function DeviceSettings({device}: {device: FakeDevice}) {
  const {
    isAirplaneMode,
    fontScale,
    locationPermission,
    notificationPermission,
  } = device.state;
  return (
    <section>
      <h2>Device</h2>
      <Toggle
        label="Airplane mode"
        isOn={isAirplaneMode}
        onChange={isOn => device.update({isAirplaneMode: isOn})}
      />
      <Toggle
        label="200% text"
        isOn={fontScale > 1}
        onChange={isOn => device.update({fontScale: isOn ? 2 : 1})}
      />
      <Toggle
        label="Allow location"
        isOn={locationPermission === 'granted'}
        onChange={isOn =>
          device.update({locationPermission: isOn ? 'granted' : 'blocked'})
        }
      />
      <Toggle
        label="Allow notifications"
        isOn={notificationPermission === 'granted'}
        onChange={isOn =>
          device.update({notificationPermission: isOn ? 'granted' : 'blocked'})
        }
      />
      <form action={form => device.openDeepLink(String(form.get('url')))}>
        <input
          name="url"
          aria-label="Deep link"
          placeholder="setlight://events/ID"
          required
        />
        <button>Open link</button>
      </form>
    </section>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function Toggle({label, isOn, onChange}: ToggleProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
