import { test as baseTest, type Page } from '@playwright/test';

import type { Services } from '@state/services';

import { FakePhone } from '../../../dev/phone/fakePhone';
import type { Simulator, SimulatorState } from '../../../dev/simulation/simulator';

declare global {
  interface Window {
    ridingLight: { simulator: Simulator; services: Services };
  }
}

type Conditions = ReturnType<FakePhone['conditions']['getState']>;

/** Controls the simulated phone behind a page. Tests operate the app itself through its screens. */
export class PhoneDriver {
  constructor(
    readonly page: Page,
    private readonly apiUrl?: string,
  ) {}

  /** Loads the app with the boat held at the simulation origin and Welcome already completed. */
  async openApp({
    path = '/',
    settings = {},
    checks = {},
    conditions = {},
    simulator = {},
    storedItems = [] as [key: string, text: string][],
  } = {}) {
    const defaultChecks = new FakePhone().conditions.getState().checks;
    const initialItems = {
      ...(this.apiUrl && { apiUrl: this.apiUrl }),
      isPanelToggleHidden: true,
      'phone-1/storage/settings': { version: 1, data: { hasCompletedWelcome: true, ...settings } },
      'phone-1/conditions': { checks: { ...defaultChecks, ...checks }, ...conditions },
      'phone-1/simulator': {
        fixedMeasurement: { eastM: 0, northM: 0, accuracyM: 5 },
        ...simulator,
      },
    };
    await this.page.addInitScript(
      ({ values, texts }) => {
        if (localStorage.length > 0) return;
        for (const [key, value] of Object.entries(values)) {
          localStorage.setItem(key, JSON.stringify(value));
        }
        for (const [key, text] of texts) localStorage.setItem(`phone-1/storage/${key}`, text);
      },
      { values: initialItems, texts: storedItems },
    );
    await this.page.goto(path);
    await this.page.evaluate(() => window.ridingLight.services.loaded);
    await this.advanceTime(1);
  }

  advanceTime(seconds: number) {
    return this.page.evaluate((value) => window.ridingLight.simulator.advanceTime(value), seconds);
  }

  /** Holds the boat `distanceM` from the origin and waits one default fix interval. */
  async moveBoat(distanceM: number, { bearingDeg = 0, accuracyM = 5 } = {}) {
    const bearingRad = (bearingDeg * Math.PI) / 180;
    const eastM = distanceM * Math.sin(bearingRad);
    const northM = distanceM * Math.cos(bearingRad);
    await this.setSimulator({ fixedMeasurement: { eastM, northM, accuracyM } });
    await this.advanceTime(2);
  }

  setSimulator(patch: Partial<SimulatorState>) {
    return this.page.evaluate((value) => window.ridingLight.simulator.store.setState(value), patch);
  }

  setConditions(patch: Partial<Conditions>) {
    return this.page.evaluate(
      (value) => window.ridingLight.simulator.phone.conditions.setState(value),
      patch,
    );
  }

  setChecks(patch: Partial<Conditions['checks']>) {
    return this.page.evaluate(
      (value) => window.ridingLight.simulator.phone.setChecks(value),
      patch,
    );
  }

  getOutputs() {
    return this.page.evaluate(() => window.ridingLight.simulator.phone.outputs.getState());
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getTextbox(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }
}

export const test = baseTest.extend<{ phone: PhoneDriver }>({
  phone: ({ page }, provideFixture) => provideFixture(new PhoneDriver(page)),
});

export { expect } from '@playwright/test';
