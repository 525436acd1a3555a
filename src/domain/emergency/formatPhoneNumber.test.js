import { COUNTRY_CODES } from '../../data/countries';
import { formatPhoneNumber } from './formatPhoneNumber';
import { listEmergencyContacts } from './listEmergencyContacts';

const bundledPhones = COUNTRY_CODES.flatMap(listEmergencyContacts)
  .map(({ phone }) => phone)
  .filter(Boolean);

describe('formatPhoneNumber', () => {
  it.each([
    ['000', '000'],
    ['+82221705200', '+82 2 2170 5200'],
    ['+82514655101', '+82 51 465 5101'],
    ['+33148886200', '+33 1 48 88 62 00'],
    ['+8641183704077', '+86 411 8370 4077'],
    ['+6491234567', '+6491234567'],
  ])('shows %s as %s', (phone, expected) => {
    expect(formatPhoneNumber(phone)).toBe(expected);
  });

  it('changes no digit of a bundled number', () => {
    expect(bundledPhones.map((phone) => formatPhoneNumber(phone).replaceAll(' ', ''))).toEqual(
      bundledPhones,
    );
  });

  it('groups every bundled international number', () => {
    expect(bundledPhones.map(formatPhoneNumber).filter((text) => /^\+\d+$/.test(text))).toEqual([]);
  });
});
