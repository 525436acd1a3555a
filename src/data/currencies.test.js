import * as v from 'valibot';

import { rateOverrideSchema } from '../domain/schemas/rateOverrideSchema';
import { isValidDate } from '../utils/calendarDates';
import { COUNTRY_CODES, getCountry } from './countries';
import { FOREIGN_CURRENCY_CODES, getBundledRate, getCurrency } from './currencies';
import flags from './flags.json';

describe('currencies', () => {
  it('has exactly the currencies of the destinations', () => {
    expect(new Set(FOREIGN_CURRENCY_CODES)).toEqual(
      new Set(COUNTRY_CODES.map((code) => getCountry(code).currency)),
    );
  });

  describe.each(FOREIGN_CURRENCY_CODES)('%s', (currencyCode) => {
    it('has a bundled rate that meets the rules of a manual rate', () => {
      expect(v.is(rateOverrideSchema, getBundledRate(currencyCode))).toBe(true);
    });

    it('has a valid asOf date', () => {
      expect(isValidDate(getBundledRate(currencyCode).asOf)).toBe(true);
    });

    it('has a flag', () => {
      expect(flags).toHaveProperty(getCurrency(currencyCode).flagCode);
    });
  });
});
