import type {NotificationData} from '../localNotifications';
import type {Unsubscribe} from '../subscription';

type PressListener = (data: NotificationData) => void;

/** Delivers each notification press once, even if it precedes the listeners. */
export class PressDispatcher {
  private readonly listeners = new Set<PressListener>();
  private readonly pressedIds = new Set<string>();
  private undeliveredData: NotificationData | null = null;

  /** Ignores a repeated `id`: notifee reports a launching press twice. */
  dispatchPress(id: string, data: NotificationData): void {
    if (this.pressedIds.has(id)) {
      return;
    }
    this.pressedIds.add(id);
    if (this.listeners.size === 0) {
      this.undeliveredData = data;
    }
    this.listeners.forEach(listener => listener(data));
  }

  /** Accepts another press of `id`, for a notification that is shown again. */
  resetPress(id: string): void {
    this.pressedIds.delete(id);
  }

  subscribe(listener: PressListener): Unsubscribe {
    this.listeners.add(listener);
    const data = this.undeliveredData;
    this.undeliveredData = null;
    if (data !== null) {
      listener(data);
    }
    return () => {
      this.listeners.delete(listener);
    };
  }
}
