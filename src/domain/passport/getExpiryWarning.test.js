import { getExpiryWarning } from './getExpiryWarning';

const today = '2027-04-01';

it.each([
  [null, null],
  ['2027-03-31', 'expired'],
  ['2027-04-01', 'beforeTripEnd'],
  ['2027-05-08', 'beforeTripEnd'],
  ['2027-05-09', 'nearTripEnd'],
  ['2027-11-09', 'nearTripEnd'],
  ['2027-11-10', null],
  ['2028-05-09', null],
])('grades expiryDate %s as %s for a trip that ends on 9 May', (expiryDate, expectedWarning) => {
  expect(getExpiryWarning(expiryDate, { today, tripEndDate: '2027-05-09' })).toBe(expectedWarning);
});

it.each([
  ['2028-02-29', 'nearTripEnd'],
  ['2028-03-01', null],
])(
  'grades expiryDate %s as %s for a trip that ends on 31 August',
  (expiryDate, expectedWarning) => {
    expect(getExpiryWarning(expiryDate, { today, tripEndDate: '2027-08-31' })).toBe(
      expectedWarning,
    );
  },
);

it.each([undefined, '2026-01-10'])('counts from today when tripEndDate is %s', (tripEndDate) => {
  expect(getExpiryWarning('2027-10-01', { today, tripEndDate })).toBe('nearToday');
});
