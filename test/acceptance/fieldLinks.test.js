import { screen } from '@testing-library/react-native';
import { Platform, TextInput, UIManager } from 'react-native';

import { buildFlight, buildPlace, buildStay, buildTrip } from '../../dev/fixtures/factories';
import { renderApp } from '../renderApp';
import { enterText, pressButton } from '../userActions';

const withStay = (values) => ({ stays: [buildStay(values)] });
const withPlace = (values) => ({ places: [buildPlace({ isDestinationCard: true, ...values })] });
const withReturnFlight = (values) => ({
  flights: [buildFlight({ direction: 'return', ...values })],
});

// Android's Picker opens on a native command; the iOS wheel is mounted only while it is open.
function isPickerOpen(label) {
  return Platform.OS === 'android'
    ? UIManager.dispatchViewManagerCommand.mock.calls.some(([, command]) => command === 'focus')
    : screen.queryByRole('heading', { name: label }) !== null;
}

beforeEach(() => {
  UIManager.getViewManagerConfig.mockReturnValue({ Commands: { focus: 'focus' } });
  UIManager.dispatchViewManagerCommand.mockClear();
});

async function followFieldLink(cardName, fieldName, tripValues) {
  await renderApp({ trips: [buildTrip(tripValues)] });
  await pressButton('Cards');
  await pressButton(new RegExp(`^${cardName}`));
  TextInput.prototype.focus.mockClear();
  await pressButton(new RegExp(`(Enter|Fix) ${fieldName}$`));
}

it.each([
  ['Immigration', 'purpose', 'Purpose details', { purpose: 'other' }],
  ['Immigration', 'occupation', 'Occupation (other)', { occupation: 'カメラマン' }],
  [
    'Immigration',
    'relation',
    'Relation (other)',
    { companionCount: 1, companionRelation: 'いとこ' },
  ],
  ['Immigration', 'lodging', 'Lodging name', {}],
  ['Immigration', 'lodging address', 'Address', withStay()],
  ['Immigration', 'return flight', 'Flight number', {}],
  ['Immigration', 'airline', 'Airline', withReturnFlight({ airline: '全日空' })],
  ['Check-in', 'guest name', 'Guest name', withStay()],
  ['Check-in', 'booking number', 'Booking number', withStay()],
  ['Check-in', 'booking channel', 'How you booked', withStay({ channel: 'other' })],
  [
    'Check-in',
    'booking channel',
    'Site name (other)',
    withStay({ channel: 'bookingSite', channelNote: 'じゃらん' }),
  ],
  ['To your lodging', 'lodging name', 'Local-script name', withStay({ localName: 'リラ' })],
  [
    'To your lodging',
    'lodging address',
    'Local-script address',
    withStay({ localAddress: 'パリ' }),
  ],
  ['Destination', 'place name', 'Place name', withPlace({ name: 'ルーブル' })],
  [
    'Destination',
    'place name',
    'Local-script name',
    withPlace({ name: null, localName: 'ルーブル' }),
  ],
  ['Destination', 'place address', 'Address', withPlace()],
])(
  'on the %s card, the link to %s focuses the input %s',
  async (cardName, fieldName, expectedLabel, tripValues) => {
    await followFieldLink(cardName, fieldName, tripValues);

    const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
    expect(focusedInput.props['aria-label']).toBe(expectedLabel);
  },
);

it.each([
  ['Immigration', 'purpose', 'Purpose', { purpose: null }],
  ['Check-in', 'booking channel', 'Booking channel', withStay()],
])(
  'on the %s card, the link to %s opens the picker %s',
  async (cardName, fieldName, expectedLabel, tripValues) => {
    await followFieldLink(cardName, fieldName, tripValues);

    expect(isPickerOpen(expectedLabel)).toBe(true);
  },
);

it('opens the list of occupations from the link to a missing occupation', async () => {
  await followFieldLink('Immigration', 'occupation', {});

  expect(screen.getByRole('radio', { name: 'Student' })).toBeOnTheScreen();
});

it('returns to the updated card after saving', async () => {
  await followFieldLink('Check-in', 'booking number', withStay());

  await enterText('Booking number', '4821573');
  await pressButton('Save');

  expect(screen.getByText('4821573')).toBeOnTheScreen();
});
