import { screen } from '@testing-library/react-native';

import { buildStay, buildTrip } from '../../dev/fixtures/factories';
import { openTripEditor, pickNativeValue, pickOption } from '../editorActions';
import { enterText, pickDateTime, pressButton } from '../userActions';

const ORDER_ERROR = 'Check-out must be after check-in';

/** Opens a saved stay of 3 to 6 May, and returns a function that saves and reads that stay. */
async function openStay(stayValues, options) {
  const { readTrip } = await openTripEditor(buildTrip({ stays: [buildStay(stayValues)] }), options);
  await pressButton(/3 nights from/);

  return async function saveStay() {
    await pressButton('Save');
    return (await readTrip()).stays[0];
  };
}

async function saveAndOpenCards() {
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Cards');
}

describe('acceptance check 3: nights', () => {
  it('shows 3 nights on the check-in card of a stay from 3 to 6 May', async () => {
    await openTripEditor(buildTrip());
    await pressButton('Add stay');

    await pickDateTime('Check-in', '2027-05-03');
    await pickDateTime('Check-out', '2027-05-06');
    await saveAndOpenCards();
    await pressButton(/^Check-in/);

    expect(screen.getByText('3 nuits')).toBeOnTheScreen();
  });

  it('blocks saving a check-out on the check-in date', async () => {
    const saveStay = await openStay();

    await pickDateTime('Check-out', '2027-05-03');

    expect((await saveStay()).checkOut).toBe('2027-05-06');
    expect(screen.getByText(ORDER_ERROR)).toBeOnTheScreen();
  });
});

describe('dates', () => {
  it('clears the error when check-in moves before check-out', async () => {
    await openStay();
    await pickDateTime('Check-out', '2027-05-03');

    await pickDateTime('Check-in', '2027-05-02');

    expect(screen.queryByText(ORDER_ERROR)).toBeNull();
  });

  it('warns about a stay outside the trip without blocking it', async () => {
    const saveStay = await openStay();

    await pickDateTime('Check-out', '2027-05-12');

    expect(screen.getByText(/^Outside the trip dates/)).toBeOnTheScreen();
    expect((await saveStay()).checkOut).toBe('2027-05-12');
  });

  it('warns about nights that another stay has', async () => {
    await openTripEditor(buildTrip({ stays: [buildStay()] }));
    await pressButton('Add stay');

    await pickDateTime('Check-in', '2027-05-05');

    expect(screen.getByText('These nights overlap another stay')).toBeOnTheScreen();
  });
});

describe('address search', () => {
  it('acceptance check 10: offline, asks for manual entry and saves the typed address', async () => {
    const saveStay = await openStay({}, { geocoder: 'offline' });

    await enterText('Search address', 'Hôtel des Lilas');
    expect(
      await screen.findByText('Address search needs a connection; type the address manually'),
    ).toBeOnTheScreen();
    await enterText('Address', '12 rue des Lilas');

    expect((await saveStay()).address).toBe('12 rue des Lilas');
  });

  it('has its own message for no results', async () => {
    await openStay({}, { geocoder: 'empty' });

    await enterText('Search address', 'Lilas');

    expect(await screen.findByText(/^No address found/)).toBeOnTheScreen();
  });

  it('credits OpenStreetMap beside the results', async () => {
    await openStay();

    await enterText('Search address', 'Lilas');

    expect(await screen.findByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('fills the address and coordinates, and keeps an existing name', async () => {
    const saveStay = await openStay({ name: 'My hotel' });

    await enterText('Search address', 'Lilas');
    await pressButton(/^Hôtel des Lilas/);

    expect(await saveStay()).toMatchObject({
      name: 'My hotel',
      address: '12 rue des Lilas, 75019 Paris',
      lat: 48.8786,
      lng: 2.3967,
    });
  });

  it('empties the search box once a result is picked', async () => {
    await openStay();
    await enterText('Search address', 'Lilas');

    await pressButton(/^Hôtel des Lilas/);

    expect(screen.queryByDisplayValue('Lilas')).toBeNull();
  });

  it('replaces the name that an earlier result filled', async () => {
    const saveStay = await openStay();
    await enterText('Search address', 'Lilas');
    await pressButton(/^Hôtel des Lilas/);

    await enterText('Search address', 'Lilas Lyon');
    await pressButton(/^Villa des Lilas/);

    expect((await saveStay()).name).toBe('Villa des Lilas');
  });

  it('drops the coordinates when the address is retyped', async () => {
    const saveStay = await openStay({ address: 'Paris', lat: 48.8, lng: 2.3 });

    await enterText('Address', 'Lyon');

    expect(await saveStay()).toMatchObject({ lat: null, lng: null });
  });
});

describe('booking channel', () => {
  it('stores the Latin name of a listed site', async () => {
    const saveStay = await openStay();

    await pickNativeValue('Booking channel', 'bookingSite');
    await pickOption('Site name', 'Rakuten Travel');

    expect((await saveStay()).channelNote).toBe('Rakuten Travel');
  });

  it('drops the site name when the channel changes', async () => {
    const saveStay = await openStay({ channel: 'bookingSite', channelNote: 'Agoda' });

    await pickNativeValue('Booking channel', 'direct');

    expect(await saveStay()).toMatchObject({ channel: 'direct', channelNote: null });
  });

  it('leaves one check-in card after only the channel changes', async () => {
    await openStay();

    await pickNativeValue('Booking channel', 'direct');
    await saveAndOpenCards();

    expect(screen.getAllByRole('button', { name: /^Check-in/ })).toHaveLength(1);
  });
});

describe('text', () => {
  it('warns on the field and on the card about a guest name in kana', async () => {
    await openStay();

    await enterText('Guest name', 'やまだ はなこ');
    expect(screen.getByText(/^This cannot be read there/)).toBeOnTheScreen();
    await saveAndOpenCards();

    expect(screen.getByText('Unreadable text')).toBeOnTheScreen();
  });

  it('stops warning about a name in kanji when the country changes to Taiwan', async () => {
    await openStay({ name: '圓山大飯店' });
    expect(screen.getByText(/^This cannot be read there/)).toBeOnTheScreen();

    await pickOption('Country', 'Taiwan');

    expect(screen.queryByText(/^This cannot be read there/)).toBeNull();
  });

  it('turns ー into a hyphen only in the booking number', async () => {
    const saveStay = await openStay();

    await enterText('Booking number', 'ＡＢー１２３');
    await enterText('Lodging name', 'ルーブル');

    expect(await saveStay()).toMatchObject({ bookingRef: 'AB-123', name: 'ルーブル' });
  });

  it('shows markup in a name as typed', async () => {
    const name = 'B&B <Roma> {{x}} $t(a)';
    await openStay();

    await enterText('Lodging name', name);
    await pressButton('Save');

    expect(screen.getByText(name)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: `Delete: ${name}` })).toBeOnTheScreen();
  });
});
