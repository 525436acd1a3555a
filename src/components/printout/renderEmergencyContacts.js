import { getCountry } from '../../data/countries';
import { getInterfaceName } from '../../data/getInterfaceName';
import { formatOpeningHours } from '../../domain/emergency/formatOpeningHours';
import { formatPhoneNumber } from '../../domain/emergency/formatPhoneNumber';
import { listEmergencyContacts } from '../../domain/emergency/listEmergencyContacts';
import { formatDateWithYear } from '../../utils/formatDates';
import { html } from '../../utils/html';
import { joinParts } from '../../utils/formatText';
import { renderText } from './renderText';

const isService = ({ group }) => group === 'service' || group === 'general';

function renderPhone({ phone, isUnverified }, t) {
  const tag = isUnverified && html`<span class="tag">${t('emergency.unverified')}</span>`;
  return html`<p class="phone">${tag} ${formatPhoneNumber(phone)}</p>`;
}

function renderService(contact, { t, language }) {
  return html`<div class="service">
    <p>${getInterfaceName(contact, language)}</p>
    ${renderPhone(contact, t)}
  </div>`;
}

function renderContact(contact, { t, language }) {
  const { group, phone, hours, note, referral } = contact;
  const details = [
    hours && t(`emergency.hours.${group}`, { hours: formatOpeningHours(hours, language) }),
    note?.[language],
    referral && t('emergency.referral'),
  ];

  return html`
    <div class="contact">
      <div>
        <p>${getInterfaceName(contact, language)}</p>
        <p class="contact-detail">${joinParts(details, t('common.separator'))}</p>
      </div>
      ${phone && renderPhone(contact, t)}
    </div>
  `;
}

export function renderEmergencyContacts(countryCode, i18n) {
  const { t, language } = i18n;
  const country = getCountry(countryCode);
  const contacts = listEmergencyContacts(countryCode);
  const otherContacts = contacts.filter((contact) => !isService(contact));
  const compiledDate = formatDateWithYear(country.compiledOn, language);

  return html`
    <div class="unbroken country">
      <div class="services">
        <h3>${getInterfaceName(country, language)}</h3>
        ${contacts.filter(isService).map((contact) => renderService(contact, i18n))}
      </div>
      ${renderText('country-note', country.emergencyNote?.[language], language)}
      <div class="contacts">${otherContacts.map((contact) => renderContact(contact, i18n))}</div>
      <p class="footnote">${t('emergency.compiledOn', { date: compiledDate })}</p>
    </div>
  `;
}
