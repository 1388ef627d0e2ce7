import type { Backend } from '@ports/backend';

import { ServerPushGateway } from './serverPushGateway';

class FakeSocket {
  readonly send = jest.fn();
  readonly close = jest.fn();
  onopen = () => {};
  onclose = () => {};
  onmessage = (_event: { data: string }) => {};

  constructor(readonly url: string) {}
}

const HEARTBEAT = { data: '{"type":"heartbeat"}' };

function connectGateway() {
  const sockets: FakeSocket[] = [];
  const gateway = new ServerPushGateway('https://example.com', {} as Backend, (url) => {
    sockets.push(new FakeSocket(url));
    return sockets.at(-1) as unknown as WebSocket;
  });
  const listener = jest.fn();
  gateway.subscribe(listener);
  gateway.registerDevice('device', { boatId: 'boat', token: 'secret' });
  gateway.maintainConnection(0);
  let elapsedMs = 0;

  function advanceTime(seconds: number) {
    for (let second = 0; second < seconds; second++) {
      gateway.maintainConnection((elapsedMs += 1000));
    }
  }

  return { gateway, sockets, socket: sockets[0]!, listener, advanceTime };
}

test('sends the token as the first message, not in the URL', () => {
  const { socket } = connectGateway();

  socket.onopen();

  expect(socket.url).toBe('wss://example.com/boats/boat/push');
  expect(socket.send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('reconnects 2 s after the socket closes', () => {
  const { socket, sockets, advanceTime } = connectGateway();
  socket.onclose();

  advanceTime(1);
  expect(sockets).toHaveLength(1);
  advanceTime(1);

  expect(sockets).toHaveLength(2);
});

test('replaces a socket that never connects', () => {
  const { socket, sockets, advanceTime } = connectGateway();

  advanceTime(12);

  expect(socket.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('replaces a socket only after it has missed two heartbeats', () => {
  const { socket, sockets, advanceTime } = connectGateway();
  socket.onmessage(HEARTBEAT);

  advanceTime(49);
  expect(socket.close).not.toHaveBeenCalled();
  advanceTime(3);

  expect(sockets).toHaveLength(2);
});

test.each(['<html>', '{"type":"live"}'])('ignores the malformed message %s', (data) => {
  const { socket, listener } = connectGateway();

  socket.onmessage({ data });

  expect(listener).not.toHaveBeenCalled();
});

test('neither delivers nor reconnects after unregisterDevice', () => {
  const { gateway, socket, sockets, listener, advanceTime } = connectGateway();

  gateway.unregisterDevice();
  socket.onmessage(HEARTBEAT);
  socket.onclose();
  advanceTime(60);

  expect(listener).not.toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});
