import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { buildPlace, buildStay, buildTrip } from '../../dev/fixtures/factories';
import { SAMPLES } from '../../dev/fixtures/samples';
import { openTripEditor } from '../editorActions';
import { enterText, pressButton } from '../userActions';

describe('a list of three places', () => {
  let app;

  const getRow = (name) => screen.getByRole('button', { name: new RegExp(`^${name}`) });
  const readPlaceNames = async () => (await app.readTrip()).places.map((place) => place.name);

  function dragRow(fromIndex, toIndex) {
    const grid = screen.UNSAFE_getAllByProps({ customHandle: true })[0];
    return act(() => grid.props.onDragEnd({ fromIndex, toIndex }));
  }

  beforeEach(async () => {
    const places = ['Louvre', 'Orsay', 'Opéra'].map((name) => buildPlace({ name }));
    app = await openTripEditor(buildTrip({ places }));
  });

  it('stores the order after a drag', async () => {
    await dragRow(0, 2);

    expect(await readPlaceNames()).toEqual(['Orsay', 'Opéra', 'Louvre']);
  });

  it('reports a drag that could not be stored', async () => {
    app.connection.failStatementAt(1);

    await dragRow(0, 2);

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  });

  it.each([
    ['moveUp', ['Orsay', 'Louvre', 'Opéra']],
    ['moveDown', ['Louvre', 'Opéra', 'Orsay']],
  ])('stores the order after the screen-reader action %s', async (actionName, expectedNames) => {
    await fireEventAsync(getRow('Orsay'), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(await readPlaceNames()).toEqual(expectedNames);
  });

  it.each([
    ['Louvre', 'moveDown'],
    ['Opéra', 'moveUp'],
  ])('gives %s, at an end of the list, only the action %s', (placeName, name) => {
    expect(getRow(placeName).props.accessibilityActions).toMatchObject([{ name }]);
  });

  it('deletes a place from the list', async () => {
    await pressButton('Delete: Orsay');
    await pressButton('Delete');

    expect(await readPlaceNames()).toEqual(['Louvre', 'Opéra']);
  });

  it('deletes a place from its editor', async () => {
    await pressButton(/^Orsay/);
    await pressButton('Delete this place');
    await pressButton('Delete');

    expect(await readPlaceNames()).toEqual(['Louvre', 'Opéra']);
  });

  it('shows an edit on returning to the list', async () => {
    await pressButton(/^Orsay/);
    await enterText('Place name', 'Rodin');
    await pressButton('Save');

    expect(getRow('Rodin')).toBeOnTheScreen();
  });
});

it('names the country of a stay outside the destination', async () => {
  await openTripEditor(buildTrip({ stays: [buildStay({ countryCode: 'BE' })] }));

  expect(screen.getByText('3 nights from Mon 3 May, Belgium')).toBeOnTheScreen();
});

describe('a trip at the row limit', () => {
  beforeEach(() => openTripEditor(SAMPLES.limit()[0]));

  it('starts with a long list collapsed', () => {
    expect(screen.getAllByText(/^美術館/)).toHaveLength(5);
  });

  it('reveals one more page on request', async () => {
    await pressButton(/^Show more/);

    expect(screen.getAllByText(/^美術館/)).toHaveLength(45);
  });

  it('names the limit when another row is saved', async () => {
    await pressButton('Add stay');
    await pressButton('Save');

    expect(await screen.findByText(/can hold up to 2,000/)).toBeOnTheScreen();
  });
});
