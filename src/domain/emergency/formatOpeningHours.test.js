import { formatOpeningHours } from './formatOpeningHours';

describe('formatOpeningHours', () => {
  it.each([
    ['Mon-Fri 09:00-12:00, 13:30-16:30', 'ja', '月〜金 09:00〜12:00、13:30〜16:30'],
    ['Mon-Fri 09:00-12:00, 13:30-16:30', 'en', 'Mon–Fri 09:00–12:00, 13:30–16:30'],
    ['24 hours', 'ja', '24時間'],
  ])('shows %s in %s as %s', (hours, language, expected) => {
    expect(formatOpeningHours(hours, language)).toBe(expected);
  });
});
