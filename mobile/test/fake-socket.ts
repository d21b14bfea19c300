import { act } from '@testing-library/react-native';

type Listener = (event: object) => void;

export type SocketHost = {
  reachable: boolean;
  sockets: FakeSocket[];
  onMessage(socket: FakeSocket, message: { type: string }): void;
};

export class FakeSocket {
  static host: SocketHost;
  readyState = 0;
  private readonly host = FakeSocket.host;
  private readonly listeners = new Map<string, Listener>();

  constructor() {
    this.host.sockets.push(this);
    setTimeout(() => {
      if (this.readyState !== 0) return;
      if (!this.host.reachable) return this.drop(1006);
      this.readyState = 1;
      this.emit('open', {});
    });
  }

  addEventListener(type: string, listener: Listener) {
    this.listeners.set(type, listener);
  }

  removeEventListener(type: string) {
    this.listeners.delete(type);
  }

  send(text: string) {
    setTimeout(() => this.host.onMessage(this, JSON.parse(text)));
  }

  close() {
    this.readyState = 3;
  }

  deliver(message: object) {
    if (this.readyState === 1) this.emit('message', { data: JSON.stringify(message) });
  }

  drop(code: number) {
    if (this.readyState === 3) return;
    this.close();
    this.emit('close', { code, reason: 'dropped' });
  }

  private emit(type: string, fields: object) {
    act(() => this.listeners.get(type)?.({ type, ...fields }));
  }
}
