import { LANGUAGE_CODES } from '../../src/data/languages';
import { SAMPLES } from '../fixtures/samples';

/** The preview's URL parameters. `defaultLabel` describes the behaviour without the parameter. */
export const PREVIEW_CONTROLS = [
  {
    name: 'sample',
    label: 'Load a sample trip',
    defaultLabel: 'none',
    values: Object.keys(SAMPLES),
  },
  {
    name: 'now',
    label: 'Clock (UTC)',
    defaultLabel: 'real time',
    values: [
      '2027-04-20T03:00Z',
      '2027-05-03T14:52Z',
      '2027-05-06T07:00Z',
      '2027-05-09T13:00Z',
      '2027-05-12T03:00Z',
    ],
  },
  {
    name: 'timeZone',
    label: 'Time zone',
    defaultLabel: 'Asia/Tokyo',
    values: ['Europe/Paris', 'Asia/Bangkok', 'Asia/Shanghai', 'Pacific/Honolulu'],
  },
  { name: 'fontScale', label: 'Text size', defaultLabel: '1', values: ['1.3', '2'] },
  { name: 'locale', label: 'Phone language', defaultLabel: 'ja', values: ['en'] },
  {
    name: 'geocoder',
    label: 'Address search',
    defaultLabel: 'results',
    values: ['empty', 'timeout', 'offline'],
  },
  {
    name: 'authentication',
    label: 'Authentication',
    defaultLabel: 'success',
    values: ['cancel', 'failure', 'noBiometrics', 'noPasscode', 'unanswered'],
  },
  { name: 'camera', label: 'Camera permission', defaultLabel: 'granted', values: ['denied'] },
  { name: 'missingVoice', label: 'Remove a voice', defaultLabel: 'none', values: LANGUAGE_CODES },
  {
    name: 'calling',
    label: 'Calling',
    defaultLabel: 'available',
    values: ['unavailable', 'failing'],
  },
  {
    name: 'clipboard',
    label: 'Clipboard text',
    defaultLabel: 'empty',
    values: ['12,50 €', '₩35,000', '250k', '3万円', 'hello'],
  },
  { name: 'database', label: 'Database', defaultLabel: 'working', values: ['failing', 'newer'] },
];
