import { expect, test, type PhoneDriver } from './support/phoneDriver';
import { armWatch, getWatchState } from './support/watchActions';

function getSlider(phone: PhoneDriver, name: string) {
  return phone.page.getByRole('slider', { name });
}

test.describe('during a watch', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.openApp();
    await armWatch(phone);
    await phone.openTab('Settings');
  });

  test('an alarm uses the new sound, volume and vibration', async ({ phone, page }) => {
    await page.getByRole('radio', { name: 'Klaxon' }).click();
    await phone.getButton('Decrease Volume').click();
    await page.getByRole('switch', { name: 'Vibration' }).click();

    await phone.moveBoat(50);

    expect(await phone.getOutputs()).toMatchObject({
      siren: { sound: 'klaxon', volume: 0.9 },
      isVibrating: false,
    });
  });

  test('the update frequency changes the location request', async ({ phone }) => {
    await phone.getButton('Increase Update frequency').click();

    expect((await phone.getOutputs()).locationRequest).toMatchObject({ intervalS: 3 });
  });

  test('a lower accuracy threshold rejects a fix that would have rung', async ({ phone }) => {
    await phone.getButton('Decrease Accuracy threshold').click();

    await phone.moveBoat(100, { accuracyM: 20 });

    expect(await getWatchState(phone)).toMatchObject({
      latestFix: { accuracyM: 20 },
      breach: null,
    });
  });

  test('an alarm uses the new units', async ({ phone, page }) => {
    await page.getByRole('radio', { name: 'Feet' }).click();

    await phone.moveBoat(50);

    await expect(page.getByRole('alertdialog')).toContainText('164 ft');
  });

  test('the drag alarm switches off only after a confirmation', async ({ phone, page }) => {
    await page.getByRole('switch', { name: 'Drag alarm' }).click();
    expect((await getWatchState(phone)).settings.alertDrag).toBe(true);

    await phone.getButton('Switch off').click();

    expect((await getWatchState(phone)).settings.alertDrag).toBe(false);
  });
});

test.describe('while idle', () => {
  test.beforeEach(({ phone }) => phone.openApp({ path: '/settings' }));

  test('a preview plays a sound without selecting it', async ({ phone, page }) => {
    await phone.setSimulator({ speed: 0 });

    await phone.getButton('Play Bell').click();

    expect((await phone.getOutputs()).siren).toEqual({ sound: 'bell', volume: 1 });
    await expect(page.getByRole('radio', { name: 'Siren' })).toBeChecked();
  });

  test('the volume slider stops at an audible level', async ({ phone }) => {
    await getSlider(phone, 'Volume').click({ position: { x: 2, y: 24 } });

    await expect(getSlider(phone, 'Volume')).toHaveAttribute('aria-valuetext', '30%');
  });

  test('the warning level stays above a raised critical level', async ({ phone }) => {
    await phone.getButton('Increase Critical level').click();
    await phone.getButton('Increase Critical level').click();

    await expect(getSlider(phone, 'Warning level')).toHaveAttribute('aria-valuetext', '25%');
  });

  test('a setting survives a restart', async ({ page }) => {
    await page.getByRole('radio', { name: 'Night' }).click();

    await page.reload();

    await expect(page.getByRole('radio', { name: 'Night' })).toBeChecked();
  });
});
