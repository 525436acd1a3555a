import { expect } from '@playwright/test';

import { getPhrase } from '../../src/data/phrases';
import { pressExactButton } from '../editorActions';
import { pressPhrase } from '../phraseActions';
import { test } from '../previewTest';
import { openTool, pressKeys } from '../toolActions';
import { createTrip } from './createTrip';

const MARKETS = {
  Seoul: { country: '韓国', timeZone: 'Asia/Seoul', languageCode: 'ko', currency: 'KRW' },
  Hanoi: { country: 'ベトナム', timeZone: 'Asia/Ho_Chi_Minh', languageCode: 'vi', currency: 'VND' },
};

for (const [city, { country, timeZone, languageCode, currency }] of Object.entries(MARKETS)) {
  test(`haggling in ${city} needs no choice of language or currency`, async ({ app, page }) => {
    const refusal = getPhrase('shopping.finalPrice');
    await app.openPreview();
    await createTrip(app, page, country);
    await app.openPreview({ now: '2027-05-04T10:00Z', timeZone });

    await app.openTab('Phrases');
    await pressPhrase(app, 'shopping.discount', 'まけて');
    await app.pressByRole('radio', refusal.translations[languageCode].text);
    await expect(page.getByText(refusal.ja)).toBeInViewport();

    await pressExactButton(app, 'common.close');
    await openTool(app, 'tools.converter');
    await pressKeys(app, ['5', '0', '000']);
    await expect(page.getByRole('status', { name: `50,000 ${currency}` })).toBeInViewport();
  });
}
