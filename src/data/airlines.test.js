import { findAirlineName } from './airlines';
import airlines from './airlines.json';

it('lists at least 90 airlines', () => {
  expect(airlines.length).toBeGreaterThanOrEqual(90);
});

it('finds every airline by a flight number with its code', () => {
  const foundNames = airlines.map(({ code }) => findAirlineName(`${code}123`));

  expect(foundNames).toEqual(airlines.map(({ name }) => name));
});

it('writes every name in Latin letters', () => {
  expect(airlines.filter(({ name }) => !/^[\p{Script=Latin} '()]+$/u.test(name))).toEqual([]);
});
