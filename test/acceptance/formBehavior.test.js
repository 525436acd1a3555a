import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { buildTrip } from '../../dev/fixtures/factories';
import { FieldFrame } from '../../src/components/forms/FieldFrame';
import { openTripEditor } from '../editorActions';
import { enterText, pickDateTime, pressButton, waitForTransition } from '../userActions';

// Every field renders a FieldFrame, so its calls show which fields rendered.
jest.mock('../../src/components/forms/FieldFrame', () => ({
  FieldFrame: jest.fn(jest.requireActual('../../src/components/forms/FieldFrame').FieldFrame),
}));

let app;

beforeEach(async () => {
  app = await openTripEditor(buildTrip());
});

describe('a keystroke', () => {
  it.each([
    ['Title', null],
    ['Guest name', 'Add stay'],
    ['Address', 'Add stay'],
    ['Search address', 'Add stay'],
    ['Flight number', 'Add flight'],
    ['Local-script name', 'Add place'],
  ])('in %s re-renders only that field', async (label, addButtonName) => {
    if (addButtonName) await pressButton(addButtonName);
    FieldFrame.mockClear();

    await enterText(label, 'A');
    await enterText(label, 'AB');

    const renderedLabels = FieldFrame.mock.calls.map(([props]) => props.label);
    expect([...new Set(renderedLabels)]).toEqual([label]);
  });
});

describe('in Place Editor', () => {
  const readPlaceNames = async () => (await app.readTrip()).places.map((place) => place.name);

  beforeEach(() => pressButton('Add place'));

  describe('Japanese composition', () => {
    it('neither replaces the input nor writes text into it', async () => {
      const input = screen.getByLabelText('Place name');

      await enterText('Place name', 'かいしゃ');
      await pickDateTime('Date', '2027-05-04');

      expect(input).toBeOnTheScreen();
      const { value, defaultValue, maxLength } = input.props;
      expect({ value, defaultValue, maxLength }).toEqual({ defaultValue: '' });
    });

    it('saves exactly the converted text', async () => {
      await enterText('Place name', 'かいしゃ');
      await pickDateTime('Date', '2027-05-04');

      await enterText('Place name', '会社');
      await pressButton('Save');

      expect(await readPlaceNames()).toEqual(['会社']);
    });
  });

  describe('going back', () => {
    it('does not ask when nothing changed', async () => {
      await pressButton('Back');

      expect(screen.getByRole('heading', { name: 'Edit trip' })).toBeOnTheScreen();
    });

    it('does not ask when the typed text was deleted again', async () => {
      await enterText('Place name', 'L');
      await enterText('Place name', '');

      await pressButton('Back');

      expect(screen.getByRole('heading', { name: 'Edit trip' })).toBeOnTheScreen();
    });

    it('keeps the text when the user keeps editing', async () => {
      await enterText('Place name', 'Louvre');

      await pressButton('Back');
      await pressButton('Keep editing');

      expect(screen.getByLabelText('Place name')).toHaveDisplayValue('Louvre');
    });

    it('closes without saving when the user discards', async () => {
      await enterText('Place name', 'Louvre');

      await pressButton('Back');
      await pressButton('Discard');

      expect(screen.getByRole('heading', { name: 'Edit trip' })).toBeOnTheScreen();
      expect(await readPlaceNames()).toEqual([]);
    });
  });

  describe('saving', () => {
    beforeEach(() => enterText('Place name', 'Louvre'));

    it('stores one row after a double tap', async () => {
      const saveButton = screen.getByRole('button', { name: 'Save' });

      await act(async () => {
        fireEvent.press(saveButton);
        fireEvent.press(saveButton);
      });
      await screen.findByRole('heading', { name: 'Edit trip' });
      await waitForTransition();

      expect(await readPlaceNames()).toEqual(['Louvre']);
    });

    it('reports a failure', async () => {
      app.connection.failStatementAt(1);

      await pressButton('Save');

      expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
    });

    it('stores the same text on a second attempt after a failure', async () => {
      app.connection.failStatementAt(1);
      await pressButton('Save');

      await pressButton('Save');

      expect(await readPlaceNames()).toEqual(['Louvre']);
    });
  });

  describe('limits', () => {
    it.each([
      ['Place name', 301, 'Place name can have up to 300 characters'],
      ['Note', 2001, 'Note can have up to 2,000 characters'],
    ])('names the limit of %s at %d characters', async (label, length, expectedMessage) => {
      await enterText(label, 'a'.repeat(length));

      await pressButton('Save');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    it('counts a surrogate pair as one character', async () => {
      await enterText('Place name', '𠮷'.repeat(300));

      await pressButton('Save');

      expect(await readPlaceNames()).toHaveLength(1);
    });

    it('focuses the first field with an error', async () => {
      await enterText('Place name', 'Louvre');
      await enterText('Note', 'a'.repeat(2001));
      await enterText('Address', 'a'.repeat(301));

      await pressButton('Save');

      expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe('Address');
    });
  });
});
