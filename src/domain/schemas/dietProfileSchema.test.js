import * as v from 'valibot';

import { buildDietProfile } from '../../../dev/fixtures/factories';
import { dietProfileSchema } from './dietProfileSchema';

const parseProfile = (overrides) => v.safeParse(dietProfileSchema, buildDietProfile(overrides));

describe('dietProfileSchema', () => {
  it.each(['dragon_fruit', 'oyster_sauce', 'constructor'])('refuses the item id %s', (itemId) => {
    const { issues } = parseProfile({ items: ['egg', itemId] });

    expect(issues).toMatchObject([{ message: 'unknownFood' }]);
  });

  it('keeps a repeated item once', () => {
    expect(parseProfile({ items: ['egg', 'milk', 'egg'] }).output.items).toEqual(['egg', 'milk']);
  });

  it('refuses an unknown severity in severityOverrides', () => {
    const result = parseProfile({ items: ['egg'], severityOverrides: { egg: 'fatal' } });

    expect(result.success).toBe(false);
  });
});
