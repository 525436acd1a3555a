import * as v from 'valibot';

import { rateOverrideSchema } from './rateOverrideSchema';

const parseRate = (jpyPerUnit) => v.safeParse(rateOverrideSchema, { currency: 'USD', jpyPerUnit });

describe('rateOverrideSchema', () => {
  it.each([
    ['150.50', '150.50'],
    [' １５０．５ ', '150.5'],
    ['0.0058', '0.0058'],
    ['4,898', '4.898'],
    ['.5', '0.5'],
    ['0150.', '150'],
    ['0.001234567891', '0.001234567891'],
  ])('stores %j as %s', (text, expected) => {
    expect(parseRate(text)).toMatchObject({ success: true, output: { jpyPerUnit: expected } });
  });

  it.each([
    [' ', 'required'],
    ['abc', 'rateNotNumber'],
    ['1e3', 'rateNotNumber'],
    ['1,500.5', 'rateNotNumber'],
    ['0.00', 'rateNotPositive'],
    ['-150', 'rateNotPositive'],
    ['150.12345678', 'rateTooPrecise'],
    ['10000000000', 'rateTooPrecise'],
  ])('rejects %j with %s', (text, errorCode) => {
    expect(parseRate(text).issues.map((issue) => issue.message)).toEqual([errorCode]);
  });
});
