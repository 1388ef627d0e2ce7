import { createSetup } from '../support/fixtures';
import { PAST_DATE } from './support/scenarios';
import { setUpTestServer } from './support/setUpTestServer';
import { createSharedWatch } from './support/sharedWatch';
import { OTHER_SESSION_ID, SESSION_ID } from './support/wireFixtures';

const server = setUpTestServer();

async function fetchHtml(url: string) {
  return (await fetch(url)).text();
}

/** The text that a browser without JavaScript shows in `main`. */
async function fetchMainText(url: string) {
  const [main] = (await fetchHtml(url)).match(/<main.*<\/main>/s);
  return main.replace(/(<template.*<\/template>|<[^>]*>|\s)+/gs, ' ');
}

it('gives name, state, distance, age and position without JavaScript', async () => {
  const { link } = await createSharedWatch(server);
  expect(await fetchMainText(link.url)).toMatch(
    /Tern Armed Limit 25 m 12 m from the anchor.* \d+ s ago.*50°07\.401&#39;N 004°39\.259&#39;W/,
  );
});

it.each([
  ['?units=imperial', '39 ft from the anchor'],
  ['?units=furlongs&units=1', '12 m from the anchor'],
])('reads the query %s', async (query, expectedText) => {
  const { link } = await createSharedWatch(server);
  expect(await fetchMainText(link.url + query)).toContain(expectedText);
});

it('draws the sector and the keep-out areas', async () => {
  const area = [
    { lat: 50.0001, lon: -4 },
    { lat: 50.0002, lon: -4 },
    { lat: 50.0002, lon: -4.0002 },
  ];
  const setup = createSetup({ sector: { fromDeg: 90, toDeg: 270 }, keepOut: [area] });
  const { link } = await createSharedWatch(server, { status: { setup } });
  expect(await fetchHtml(link.url)).toMatch(/id="chart-sector".*id="chart-keep-out-0"/s);
});

it('adds the margin of Steady GPS to the limit', async () => {
  const { link } = await createSharedWatch(server, { status: { steadyMarginM: 8 } });
  expect(await fetchMainText(link.url)).toMatch(/Armed Limit 33 m.*Limit with Steady GPS 33 m/);
});

it('draws the margin of Steady GPS', async () => {
  const { link } = await createSharedWatch(server, { status: { steadyMarginM: 8 } });
  expect(await fetchHtml(link.url)).toContain('id="chart-margin-ring"');
});

it('keeps a boat name with quotes, angle brackets and emoji as text', async () => {
  const { link } = await createSharedWatch(server, { boatName: `"Sea" </title><i>&'s ⛵🌊` });
  const page = await fetchHtml(link.url);
  expect(page).toContain('>&quot;Sea&quot; &lt;/title&gt;&lt;i&gt;&amp;&#39;s ⛵🌊</h1>');
  expect(page).not.toContain('<i>');
});

it('says that the link is lost once the status is a minute old', async () => {
  const { link, setStatusAge } = await createSharedWatch(server);
  await setStatusAge(60);
  expect(await fetchMainText(link.url)).toMatch(/Tern Link lost Last seen 12 m.* 1 min ago/);
});

it('shows an ended watch with its last position', async () => {
  const { skipper, link } = await createSharedWatch(server);
  await server.backend.endSession(skipper, SESSION_ID, {});
  expect(await fetchMainText(link.url)).toContain('Watch ended Last seen 12 m');
});

it('does not follow the boat into its next session', async () => {
  const { link, writeStatus } = await createSharedWatch(server);
  await writeStatus({ sessionId: OTHER_SESSION_ID, anchorLat: 51, distanceM: 7 });
  expect(await fetchMainText(link.url)).toMatch(/Watch ended Last seen 12 m.*50°07\.401/);
});

it('does not show the previous session while its own has no status', async () => {
  const { link } = await createSharedWatch(server, { status: { sessionId: OTHER_SESSION_ID } });
  expect(await fetchMainText(link.url)).toContain('Waiting for the boat’s first position');
});

it('says so when a watch ended without any status', async () => {
  const { skipper, link } = await createSharedWatch(server, { status: null });
  await server.backend.endSession(skipper, SESSION_ID, {});
  expect(await fetchMainText(link.url)).toContain('This watch ended before');
});

it('keeps a link open after premium has lapsed', async () => {
  const { skipper, link } = await createSharedWatch(server);
  await server.setPremiumUntil(skipper.email, PAST_DATE);
  expect((await fetch(link.url)).status).toBe(200);
});

it('refers to no other host without a Mapbox token', async () => {
  const { link } = await createSharedWatch(server);
  expect(await fetchHtml(link.url)).not.toMatch(/https?:\/\//);
});
