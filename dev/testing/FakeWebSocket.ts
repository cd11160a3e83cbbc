/** A socket whose server side the test controls, with `accept`, `receive` and `close`. */
export class FakeWebSocket extends EventTarget {
  static readonly OPEN = 1;
  static readonly CLOSED = 3;
  /** The sockets that the app created in the current test, oldest first. */
  static instances: FakeWebSocket[] = [];

  readyState = 0;
  readonly sentMessages: string[] = [];
  onopen?: (event: Event) => void;
  onmessage?: (event: Event) => void;
  onclose?: (event: Event) => void;

  constructor(readonly url: string) {
    super();
    FakeWebSocket.instances.push(this);
  }

  send(message: string): void {
    this.sentMessages.push(message);
  }

  accept(): void {
    this.readyState = FakeWebSocket.OPEN;
    this.emit('open');
  }

  receive(message: object): void {
    this.emit('message', {data: JSON.stringify(message)});
  }

  close(code = 1000): void {
    if (this.readyState !== FakeWebSocket.CLOSED) {
      this.readyState = FakeWebSocket.CLOSED;
      this.emit('close', {code});
    }
  }

  private emit(type: 'open' | 'message' | 'close', fields: object = {}): void {
    const event = Object.assign(new Event(type), fields);
    this[`on${type}`]?.(event);
    this.dispatchEvent(event);
  }
}
