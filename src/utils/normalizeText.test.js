import {
  foldForSearch,
  normalizeCode,
  normalizeMultilineText,
  normalizeSingleLineText,
} from './normalizeText';

describe('normalizeSingleLineText', () => {
  it.each([
    ['　Ｈｏｔｅｌ　 Ｒｏｍａ ', 'Hotel Roma'],
    ['ﾎﾃﾙ ｶﾞｰﾃﾞﾝ', 'ホテル ガーデン'],
    ['\u202A+33 1 23\u202C', '+33 1 23'],
    ['１２ー３ Main Street', '12-3 Main Street'],
    ['Ho\u0302tel\r\nRoma', 'Hôtel Roma'],
  ])('normalizes %j to %j', (text, expectedText) => {
    expect(normalizeSingleLineText(text)).toBe(expectedText);
  });

  it.each(['ルーブル', 'ริมน้ำ', 'Calle Mayor 5, 2º', 'B&B <Roma> {{x}} $t(a)'])(
    'keeps %s',
    (text) => {
      expect(normalizeSingleLineText(text)).toBe(text);
    },
  );
});

describe('normalizeMultilineText', () => {
  it('keeps line breaks as line feeds', () => {
    expect(normalizeMultilineText('line 1\r\nline 2\n')).toBe('line 1\nline 2');
  });
});

describe('normalizeCode', () => {
  it('folds width, case and dashes', () => {
    expect(normalizeCode('ａｂー１２３')).toBe('AB-123');
  });
});

describe('foldForSearch', () => {
  it.each([
    ['ﾄｲﾚ', 'といれ'],
    ['パスポート', 'ぱすぽーと'],
    ['ＨÔTEL', 'hotel'],
    ['Đà Nẵng', 'da nang'],
    ['화장실', '화장실'],
  ])('folds %s to %s', (text, expectedText) => {
    expect(foldForSearch(text)).toBe(expectedText);
  });
});
