import { chooseFontSize } from './chooseFontSize';

const chineseName = { text: '上海博物馆', languageCode: 'zh-Hans' };
const createLatinLine = (text) => ({ text, languageCode: 'en' });

it('gives a short name the largest step in landscape', () => {
  expect(chooseFontSize(chineseName, { width: 690, height: 140 })).toBe(92);
});

it('keeps a short Chinese name on one line in portrait', () => {
  expect(chooseFontSize(chineseName, { width: 350, height: 400 })).toBe(68);
});

it('steps down until the longest word fits on one line', () => {
  expect(chooseFontSize(createLatinLine('Rijksmuseum'), { width: 280, height: 400 })).toBe(38);
});

it('steps down until the wrapped lines fit the height', () => {
  expect(chooseFontSize(createLatinLine('Grand Hotel Plaza'), { width: 350, height: 260 })).toBe(
    62,
  );
});

it('steps down to keep the last character of an address on its line', () => {
  const line = { text: '黄浦区人民大道201号', languageCode: 'zh-Hans' };

  expect(chooseFontSize(line, { width: 350, height: 144, maxFontSize: 38 })).toBe(32);
});

it('never goes below the smallest step', () => {
  const line = createLatinLine('long name '.repeat(30));

  expect(chooseFontSize(line, { width: 280, height: 130 })).toBe(27);
});
