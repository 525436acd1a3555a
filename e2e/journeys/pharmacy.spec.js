import { expect } from '@playwright/test';

import { pressPhrase } from '../phraseActions';
import { test } from '../previewTest';
import { createTrip } from './createTrip';

test.beforeEach(async ({ app, page }) => {
  await app.openPreview();
  await createTrip(app, page, 'スペイン');
  await app.openPreview({ now: '2027-05-05T21:30Z', timeZone: 'Europe/Madrid' });
  await app.openTab('Phrases');
});

test('a passer-by in Barcelona points the way to an open pharmacy', async ({ app, page }) => {
  await pressPhrase(app, 'health.wherePharmacy', 'やっきょく');

  await app.pressByRole('radio', 'izquierda');

  await expect(page.getByText('左のほうです')).toBeInViewport();
});

test("the traveller answers the pharmacist's question with a symptom", async ({ app, page }) => {
  await pressPhrase(app, 'health.whatSymptoms', '症状');

  await app.pressButton(/^かゆい発疹が出ています/);

  await expect(page.getByTestId('card')).toContainText('I have an itchy rash.');
});

test('the pharmacist warns against taking two medicines together', async ({ app, page }) => {
  await pressPhrase(app, 'health.safeTogether', '飲み合わせ');

  await app.pressByRole('radio', 'Es peligroso');

  await expect(page.getByText('いいえ、危険です')).toBeInViewport();
});
