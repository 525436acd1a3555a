import { formatForSpeech } from './formatForSpeech';

describe('formatForSpeech', () => {
  it.each([
    ['Salarié(e)', 'Salarié'],
    ['Employé(e) de bureau', 'Employé de bureau'],
    ['Apotheker(in)', 'Apotheker'],
    ['Sono allergico/a alle noci.', 'Sono allergico alle noci.'],
    ['ขอบคุณครับ/ค่ะ', 'ขอบคุณ'],
  ])('drops the gender alternative of %s', (text, expected) => {
    expect(formatForSpeech(text)).toBe(expected);
  });

  it('turns a slash between words into a pause', () => {
    expect(formatForSpeech('Arzt/Ärztin')).toBe('Arzt, Ärztin');
  });

  it.each(['Fruits de mer (crevette, crabe)', 'Viande (porc)', '甲壳类(虾)'])(
    'keeps the bracketed words of %s',
    (text) => {
      expect(formatForSpeech(text)).toBe(text);
    },
  );
});
