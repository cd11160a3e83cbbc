import type {FakeDevice} from '../fakes/FakeDevice';

declare global {
  interface Window {
    /** Set once the app has launched. The panel and Playwright control it. */
    fakeDevice?: FakeDevice;
  }
}
