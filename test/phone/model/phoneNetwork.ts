import { WebSocket } from 'ws';

import type { PhoneModel } from './phoneModel';

/** Tells the modelled phone's traffic from that of the test's other clients. */
const PHONE_PATH_PREFIX = '/modelled-phone';

const realGlobals = { fetch, WebSocket: globalThis.WebSocket };

/** Connects the release entry to a server. Only a running process receives anything. */
export class PhoneNetwork {
  allowsWebSockets = true;
  pushMessageCount = 0;
  private readonly sockets: WebSocket[] = [];

  /** Construct it before the app is opened. `trackRequest` sees every HTTP request. */
  constructor(
    private readonly phone: PhoneModel,
    serverUrl: string,
    private readonly trackRequest: (request: Promise<unknown>) => Promise<unknown>,
  ) {
    process.env.EXPO_PUBLIC_API_URL = serverUrl + PHONE_PATH_PREFIX;
    Object.assign(globalThis, {
      fetch: (url, options) =>
        url.includes(PHONE_PATH_PREFIX)
          ? this.sendRequest(url, options)
          : realGlobals.fetch(url, options),
      WebSocket: jest.fn((url) => this.openSocket(url)),
    });
  }

  /** Also ends the process, so that no late response reaches it once the real clock is back. */
  close() {
    this.phone.killProcess();
    for (const socket of this.sockets) socket.terminate();
    process.env.EXPO_PUBLIC_API_URL = '';
    Object.assign(globalThis, realGlobals);
  }

  /** Returns a function that reports whether the current process can still handle an event. */
  private captureProcess() {
    const { process } = this.phone.state;
    return () => process.isAlive && this.phone.isProcessRunning();
  }

  private async sendRequest(url: string, options) {
    const isReceiving = this.captureProcess();
    const response = await this.trackRequest(
      realGlobals.fetch(url.replace(PHONE_PATH_PREFIX, ''), options).then(async (result) => {
        const text = await result.text();
        return { status: result.status, text: async () => text };
      }),
    );
    return isReceiving() ? response : new Promise(() => {});
  }

  private openSocket(url: string) {
    if (!this.allowsWebSockets) throw new Error('WebSockets are blocked');
    const isReceiving = this.captureProcess();
    const socket = new WebSocket(url.replace(PHONE_PATH_PREFIX, ''));
    const emitEvent = socket.emit.bind(socket);
    socket.emit = (eventName, ...parameters) =>
      isReceiving() && emitEvent(eventName, ...parameters);
    socket.on('message', () => (this.pushMessageCount += 1));
    this.sockets.push(socket);
    return socket;
  }
}
