import { listPermissions } from './permissions';

test('the battery exemption is omitted on a platform that does not report it', () => {
  expect(listPermissions({}).map(({ id }) => id)).toEqual(['location', 'notifications']);
});

test('approximate location does not count as granted', () => {
  const [location] = listPermissions({
    location: true,
    preciseLocation: false,
    backgroundLocation: true,
  });

  expect(location.isGranted).toBe(false);
});
