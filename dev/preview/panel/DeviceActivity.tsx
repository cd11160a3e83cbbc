import type {FakeDevice} from '../../fakes/FakeDevice';

/** Lists what a phone would show outside the app. */
export function DeviceActivity({device}: {device: FakeDevice}) {
  const {notifications, sharedLinks, openedDirections} = device.state;
  const lastSharedLink = sharedLinks.at(-1);
  const lastDestination = openedDirections.at(-1);
  return (
    <section>
      <h2>Outside the app</h2>
      <p>Notifications, shared links and directions appear here.</p>
      {lastSharedLink && (
        <p>
          Shared{' '}
          <a href={lastSharedLink.url} target="_blank" rel="noreferrer">
            {lastSharedLink.title}
          </a>
        </p>
      )}
      {lastDestination && <p>Directions to {lastDestination.address}</p>}
      {notifications.map(({id, title, body, displayAt}) => (
        <button
          key={id}
          className="notification"
          onClick={() => device.pressNotification(id)}>
          <strong>{title}</strong>
          {body}
          <small>{new Date(displayAt).toLocaleString()}</small>
        </button>
      ))}
    </section>
  );
}
