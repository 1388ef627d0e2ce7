import { setImmediate as flushPromises } from 'node:timers/promises';

import { WebSocket } from 'ws';

import { ServerPushGateway } from '@data/push/serverPushGateway';
import type { Backend } from '@ports/backend';

import { connectBackend, interceptBackend } from '../../../dev/push/fakeNetwork';
import { createMemoryBackend } from '../../backend/memory/memoryBackend';
import { createEmail, FUTURE_DATE, type BackendFixture } from '../../backend/support/scenarios';
import type { TestServer } from '../../backend/support/testServer';
import { createSetup, START_TIME_MS } from '../../support/fixtures';
import { startTestApp, type TestApp } from '../../support/testApp';

type Send = () => Promise<unknown>;

interface Link {
  /** The name of every backend call that the phone has made. */
  calls: (keyof Backend)[];
  /** Replaces a call. A fault that never settles is a stalled request. */
  faults: Partial<Record<keyof Backend, (send: Send) => Promise<unknown>>>;
}

export type FleetPhone = TestApp & Link;

export const stallRequest = () => new Promise(() => {});

/** Phones that share one backend and advance in step: the real server, or else the one in memory. */
export class Fleet {
  readonly email = createEmail();
  readonly server: BackendFixture;
  private phones: FleetPhone[] = [];
  private readonly pendingRequests = new Set<Promise<unknown>>();
  private serverTimeMs = START_TIME_MS;

  constructor(private readonly realServer?: TestServer) {
    this.server = realServer ?? createMemoryBackend(() => this.serverTimeMs);
  }

  /** `hasPush` opens the real server's WebSocket. Without it the phone only polls. */
  async addPhone({ wallMs = START_TIME_MS, hasPush = false } = {}): Promise<FleetPhone> {
    const link: Link = { calls: [], faults: {} };
    const backend = interceptBackend(this.server.backend, (name, send) => {
      link.calls.push(name);
      const sendTracked = () => this.trackRequest(send());
      return link.faults[name]?.(sendTracked) ?? sendTracked();
    });
    const createSocket = (url: string) => new WebSocket(url) as never;
    const app = await startTestApp({
      wallMs,
      server: { ...this.server, backend },
      portOverrides: (phone) =>
        hasPush && this.realServer
          ? {
              pushGateway: new ServerPushGateway(
                this.realServer.url,
                connectBackend(phone, backend),
                createSocket,
              ),
            }
          : {},
    });
    const phone = { ...app, ...link };
    this.phones.push(phone);
    return phone;
  }

  async signIn({ services }: FleetPhone) {
    await services.account.requestCode(this.email);
    await services.account.signIn(this.email, this.server.readCode(this.email));
    await this.waitForRequests();
  }

  async addOwnerPhone(options = {}) {
    const phone = await this.addPhone(options);
    await this.signIn(phone);
    return phone;
  }

  /** The premium primary of a boat named Tern. */
  async addSkipper(options = {}) {
    const skipper = await this.addOwnerPhone(options);
    await this.server.setPremiumUntil(this.email, FUTURE_DATE);
    await skipper.services.account.refreshAccount();
    await skipper.services.boat.saveBoat({ name: 'Tern' });
    await this.waitForRequests();
    return skipper;
  }

  async addCrew(skipper: FleetPhone, { name = 'Forepeak', ...options } = {}) {
    const crew = await this.addPhone(options);
    const joinCode = skipper.services.boat.store.getState().boat?.joinCode;
    if (!joinCode) throw new Error('skipper has no boat with a join code');
    await crew.services.boat.joinBoat(joinCode, name);
    await this.waitForRequests();
    return crew;
  }

  /** An armed skipper, and a crew phone that is on watch. */
  async startCrewedWatch({ skipperOptions = {}, crewOptions = {} } = {}) {
    const skipper = await this.addSkipper(skipperOptions);
    const crew = await this.addCrew(skipper, crewOptions);
    skipper.services.watch.arm(createSetup());
    await this.sendFixes(skipper, 10, 5);
    return { skipper, crew };
  }

  async advanceTime(seconds: number) {
    for (let second = 0; second < seconds; second++) await this.advanceSecond();
  }

  /** Advances time with one fix a second on `phone`. One fix at 60 m raises the drag alarm. */
  async sendFixes(phone: FleetPhone, distanceM: number, seconds = 1) {
    for (let second = 0; second < seconds; second++) await this.advanceSecond(phone, distanceM);
  }

  killPhone(phone: FleetPhone) {
    this.phones = this.phones.filter((other) => other !== phone);
    phone.phone.conditions.setState({ isOnline: false });
    phone.services.ports.pushGateway.unregisterDevice();
  }

  async restartPhone(phone: FleetPhone, { downtimeS = 0, isForeground = true } = {}) {
    this.killPhone(phone);
    await this.waitForRequests();
    const restarted = { ...phone, ...(await phone.restartApp(downtimeS, { isForeground })) };
    this.phones.push(restarted);
    await this.waitForRequests();
    return restarted;
  }

  trackRequest<Result>(request: Promise<Result>) {
    this.pendingRequests.add(request);
    return request.finally(() => this.pendingRequests.delete(request));
  }

  async waitForRequests() {
    do {
      await Promise.allSettled(this.pendingRequests);
      await flushPromises();
    } while (this.pendingRequests.size > 0);
  }

  async close() {
    for (const phone of this.phones) this.killPhone(phone);
    await this.waitForRequests();
  }

  private async advanceSecond(movingPhone?: FleetPhone, distanceM = 0) {
    await this.waitForRequests();
    this.serverTimeMs += 1000;
    // PostgreSQL's clock cannot be advanced, so the status is made older instead.
    await this.realServer?.database.query(
      "UPDATE boats SET live_updated_at = live_updated_at - interval '1 second'",
    );
    for (const phone of this.phones) {
      await (phone === movingPhone ? phone.sendFix(distanceM) : phone.advanceTime(1));
    }
    await this.waitForRequests();
  }
}
