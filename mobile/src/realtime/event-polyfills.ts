// partysocket builds on Event, EventTarget and MessageEvent, none of which React Native provides.
import 'partysocket/event-target-polyfill';

if (!('MessageEvent' in globalThis)) {
  class MessageEvent extends Event {
    readonly data: unknown;

    constructor(type: string, { data }: { data: unknown }) {
      super(type);
      this.data = data;
    }
  }
  Object.assign(globalThis, { MessageEvent });
}
