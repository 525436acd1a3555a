import { COUNTRY_CODES } from '../../data/countries';
import { listContactsInGroup, listEmergencyContacts } from './listEmergencyContacts';

const listPhones = (countryCode, group) =>
  listContactsInGroup(countryCode, group).map(({ phone }) => phone);
const findContact = (countryCode, id) =>
  listEmergencyContacts(countryCode).find((contact) => contact.id === id);

describe('listEmergencyContacts', () => {
  it('starts with the police, ambulance and fire services', () => {
    const ids = listEmergencyContacts('FR').map(({ id }) => id);

    expect(ids.slice(0, 3)).toEqual(['police', 'ambulance', 'fire']);
  });

  it.each([
    ['FR', ['112']],
    ['DE', ['112']],
    ['US', []],
    ['KR', []],
  ])('gives %s the separate general numbers %j', (countryCode, expected) => {
    expect(listPhones(countryCode, 'general')).toEqual(expected);
  });

  it.each(COUNTRY_CODES)('ends the list of %s with the ministry', (countryCode) => {
    expect(listEmergencyContacts(countryCode).at(-1).phone).toBe('+81335803311');
  });

  it.each(COUNTRY_CODES)(
    'gives every contact of %s a dial string or a referral to one',
    (countryCode) => {
      for (const contact of listEmergencyContacts(countryCode))
        expect(contact.phone ?? contact.referral.phone).toMatch(/^\+?\d+$/);
    },
  );

  it('refers a mission without a phone to the embassy', () => {
    expect(findContact('FR', 'fr-marseille').referral.id).toBe('fr-paris');
  });

  it.each([
    ['fr-lyon', true],
    ['fr-paris', false],
  ])('sets isUnverified of %s to %s', (id, expected) => {
    expect(findContact('FR', id).isUnverified).toBe(expected);
  });
});
