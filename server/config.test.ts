import { readConfig } from './config';

const SETTINGS = {
  DATABASE_URL: 'postgres://app@db.example.com/riding_light',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Riding Light <sign-in@example.com>',
  PUBLIC_URL: 'https://example.com/',
};

it('defaults to port 3000 and trusts no proxy', () => {
  expect(readConfig(SETTINGS)).toMatchObject({ port: 3000, trustedProxyCount: 0 });
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(readConfig(SETTINGS).publicUrl).toBe('https://example.com');
});

it.each(Object.keys(SETTINGS))('names an empty %s', (name) => {
  expect(() => readConfig({ ...SETTINGS, [name]: '' })).toThrow(`${name} is not set`);
});

it('names an invalid setting without its value', () => {
  expect(() => readConfig({ ...SETTINGS, SMTP_URL: 'user:secret@host' })).toThrow(
    /^SMTP_URL is invalid: expected an smtp:\/\/ or smtps:\/\/ URL\.$/,
  );
});

it('has no store credentials and refuses test purchases by default', () => {
  expect(readConfig(SETTINGS).stores).toEqual({ acceptsTestPurchases: false });
});

it('names the rest of an incomplete set of Apple settings', () => {
  expect(() => readConfig({ ...SETTINGS, APPLE_KEY_ID: 'key-id' })).toThrow(
    'APPLE_ISSUER_ID is not set',
  );
});

it('refuses a secret Mapbox token, which the public page would expose', () => {
  expect(() => readConfig({ ...SETTINGS, MAPBOX_TOKEN: 'sk.secret' })).toThrow(
    'MAPBOX_TOKEN is invalid',
  );
});
