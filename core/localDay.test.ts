import {localDay} from './usage';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Auckland', -13 * 60, '2027-01-31T11:00Z'],
  ['Los Angeles', 8 * 60, '2027-02-01T08:00Z'],
])('on a phone in %s, the day turns at its own midnight', (_, offset, iso) => {
  // A test cannot change its process's zone, which is often UTC.
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offset);
  const midnight = Date.parse(iso);
  expect(localDay(midnight - 1)).toBe('2027-01-31');
  expect(localDay(midnight)).toBe('2027-02-01');
});
