import { chooseFontSize } from './chooseFontSize';

it('gives a short name the largest step in landscape', () => {
  expect(chooseFontSize('上海博物馆', { width: 690, height: 140 })).toBe(92);
});

it('steps down until the longest word fits on one line', () => {
  expect(chooseFontSize('Rijksmuseum', { width: 280, height: 400 })).toBe(38);
});

it('never goes below the smallest step', () => {
  expect(chooseFontSize('long name '.repeat(30), { width: 280, height: 130 })).toBe(27);
});
