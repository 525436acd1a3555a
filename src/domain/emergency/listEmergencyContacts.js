import { getCountry } from '../../data/countries';
import ministry from '../../data/ministry.json';

const SERVICE_NAMES = {
  police: { nameJa: '警察', nameEn: 'Police' },
  ambulance: { nameJa: '救急', nameEn: 'Ambulance' },
  fire: { nameJa: '消防', nameEn: 'Fire' },
  general: { nameJa: '共通の緊急番号', nameEn: 'General emergency number' },
};
const MAIN_SERVICE_IDS = ['police', 'ambulance', 'fire'];

/** A general number that every service already uses, such as 911, is not listed a fourth time. */
function hasSeparateGeneralNumber({ emergency }) {
  return (
    Boolean(emergency.general) && MAIN_SERVICE_IDS.some((id) => emergency[id] !== emergency.general)
  );
}

function createContact(group, record) {
  return { ...record, group, isUnverified: record.verification === 'singleSource' };
}

function createServiceContact(group, country, serviceId) {
  return createContact(group, {
    id: serviceId,
    ...SERVICE_NAMES[serviceId],
    phone: country.emergency[serviceId],
    hours: null,
    verification: country.emergencyVerification[serviceId],
  });
}

function listMissionContacts(country) {
  const contacts = country.missions.map((mission) => createContact('mission', mission));
  const embassy = contacts.find(({ type }) => type === 'embassy');
  return contacts.map((contact) => (contact.phone ? contact : { ...contact, referral: embassy }));
}

/**
 * Returns the contacts of `countryCode` in display order. Each is `{ id, group, nameJa, nameEn,
 * phone, hours, isUnverified }`, and may have `city` and `note` as `{ ja, en }`. `group` is `service`,
 * `general`, `hotline`, `mission` or `ministry`. A mission whose `phone` is null has `referral`, the
 * contact to call instead.
 */
export function listEmergencyContacts(countryCode) {
  const country = getCountry(countryCode);
  const generalIds = hasSeparateGeneralNumber(country) ? ['general'] : [];

  return [
    ...MAIN_SERVICE_IDS.map((id) => createServiceContact('service', country, id)),
    ...generalIds.map((id) => createServiceContact('general', country, id)),
    ...country.hotlines.map((hotline) => createContact('hotline', hotline)),
    ...listMissionContacts(country),
    createContact('ministry', ministry),
  ];
}

export function listContactsInGroup(countryCode, group) {
  return listEmergencyContacts(countryCode).filter((contact) => contact.group === group);
}
