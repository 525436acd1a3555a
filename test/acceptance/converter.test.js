import { screen } from '@testing-library/react-native';

import { buildStay, buildTrip } from '../../dev/fixtures/factories';
import { AppText } from '../../src/components/common/AppText';
import { getBundledRate } from '../../src/data/currencies';
import { formatDateWithYear } from '../../src/utils/formatDates';
import { renderApp } from '../renderApp';
import { enterText, openTab, pressButton, selectRadio } from '../userActions';

// Records each render of a text element, and otherwise behaves as the real one.
jest.mock('../../src/components/common/AppText', () => ({
  AppText: jest.fn(jest.requireActual('../../src/components/common/AppText').AppText),
}));

const bundledRate = getBundledRate('USD');
const tenDollarsInYen = `${Math.round(bundledRate.jpyPerUnit * 10).toLocaleString('en-US')} JPY`;

async function openConverter(destinationCode, options) {
  const app = await renderApp({
    trips: destinationCode ? [buildTrip({ destinationCode })] : [],
    ...options,
  });
  await openTab('Tools');
  await pressButton(/^Currency converter/);
  return app;
}

async function pressKeys(...keys) {
  for (const key of keys) await pressButton(key);
}

async function saveRate(text) {
  await pressButton('Edit rate');
  await enterText('Rate', text);
  await pressButton('Save');
}

const findAmount = (name) => screen.findByRole('status', { name });

describe('acceptance check 6: 10 USD', () => {
  beforeEach(async () => {
    await openConverter('US', { geocoder: 'offline' });
    await pressKeys('1', '0');
  });

  it('shows the JPY value at the bundled rate', async () => {
    expect(await findAmount(tenDollarsInYen)).toBeOnTheScreen();
  });

  it('shows 1,500 JPY at a manual rate of 150', async () => {
    await saveRate('150');

    expect(await findAmount('1,500 JPY')).toBeOnTheScreen();
  });

  it('shows the source "manual" for a manual rate', async () => {
    await saveRate('150');

    expect(await screen.findByText('manual')).toBeOnTheScreen();
  });

  it('returns to the bundled rate on Reset to bundled', async () => {
    await saveRate('150');

    await pressButton('Reset to bundled');

    expect(await findAmount(tenDollarsInYen)).toBeOnTheScreen();
  });
});

describe('currency', () => {
  it('defaults to the country of the latest check-in and names it', async () => {
    const trips = [buildTrip({ destinationCode: 'GB', stays: [buildStay({ countryCode: 'FR' })] })];

    await openConverter(null, { trips, now: '2027-05-04T03:00Z' });

    expect(screen.getByRole('button', { name: 'Currency: EUR France' })).toBeOnTheScreen();
  });

  it('can be picked without a trip', async () => {
    await openConverter(null);

    await pressButton(/^Currency: /);
    await selectRadio('Korean won');
    await pressKeys('3', '5', '000');

    expect(await findAmount('35,000 KRW')).toBeOnTheScreen();
  });

  it('stays picked after the converter is closed', async () => {
    await openConverter(null);
    await pressButton(/^Currency: /);
    await selectRadio('Korean won');

    await pressButton('Back');
    await pressButton(/^Currency converter/);

    expect(await findAmount('0 KRW')).toBeOnTheScreen();
  });

  it('converts from yen after a swap', async () => {
    await openConverter('US');
    await saveRate('150');

    await pressButton('Swap currencies');
    await pressKeys('3', '000');

    expect(await findAmount('20.00 USD')).toBeOnTheScreen();
  });
});

describe('keypad', () => {
  it('starts a new amount after a reference amount', async () => {
    await openConverter('US');
    await pressButton(/^\$50/);

    await pressKeys('7');

    expect(await findAmount('7 USD')).toBeOnTheScreen();
  });

  it('re-renders only the two amounts', async () => {
    await openConverter('US');
    await saveRate('150');
    await screen.findByText('manual');
    AppText.mockClear();

    await pressKeys('7');

    expect(AppText.mock.calls.map(([props]) => props.children)).toEqual(['7', '1,050']);
  });
});

describe('paste', () => {
  it.each([
    ['1.250,50', '1,250.50 EUR'],
    ['3万円', '30,000 JPY'],
    ['35,000원', '35,000 KRW'],
  ])('enters %s as %s', async (clipboard, expected) => {
    await openConverter('FR', { clipboard });

    await pressButton('Paste');

    expect(await findAmount(expected)).toBeOnTheScreen();
  });

  it('reports text that is not an amount', async () => {
    await openConverter('FR', { clipboard: 'hello' });

    await pressButton('Paste');

    expect(await screen.findByText(/is not an amount/)).toBeOnTheScreen();
  });
});

describe('rate editor', () => {
  it('names the cause of an invalid rate', async () => {
    await openConverter('US');

    await saveRate('0');

    expect(await screen.findByText('The rate must be greater than 0')).toBeOnTheScreen();
  });

  it.each([
    [/^Use 1 KRW = 0.107 JPY/, '0.107'],
    ['Save as typed', '9.35'],
  ])('after asking about the KRW rate 9.35, %s saves %s', async (buttonName, expected) => {
    await openConverter('KR');
    await saveRate('9.35');

    await pressButton(buttonName);

    expect(await screen.findByText(`1 KRW = ${expected} JPY`)).toBeOnTheScreen();
  });

  it('keeps an unusual rate in the field on Edit', async () => {
    await openConverter('KR');
    await saveRate('9.35');

    await pressButton('Edit');

    expect(await screen.findByLabelText('Rate')).toHaveDisplayValue('9.35');
  });

  it('dates a manual rate in the time zone of the phone', async () => {
    await openConverter('US', { timeZone: 'Pacific/Honolulu' });

    await saveRate('150');

    expect(await screen.findByText('set on 31 Mar 2027')).toBeOnTheScreen();
  });

  it('shows the bundled date beside a manual rate', async () => {
    await openConverter('US');

    await saveRate('150');
    await screen.findByText('manual');

    expect(
      screen.getByText(new RegExp(formatDateWithYear(bundledRate.asOf, 'en'))),
    ).toBeOnTheScreen();
  });

  it('keeps the typed rate when saving fails', async () => {
    const { connection } = await openConverter('US');
    connection.failStatementAt(1);

    await saveRate('150');
    await screen.findByText(/^Could not save/);

    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('150');
  });
});
