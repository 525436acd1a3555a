import { expect } from '@playwright/test';

import { pressExactButton } from '../editorActions';
import { test } from '../previewTest';
import { createTrip } from './createTrip';

const DINNER_IN_BANGKOK = { now: '2027-05-04T11:30Z', timeZone: 'Asia/Bangkok' };

test.beforeEach(async ({ app, page }) => {
  await app.openPreview();
  await createTrip(app, page, /^タイ/);
  await pressExactButton(app, 'home.cards');
  await app.pressButton('カードをつくる');
  await app.pressByRole('radio', '子ども');
  await app.enterText('名前（任意）', 'Haru');
  for (const name of ['えび', '落花生', '卵']) await app.pressByRole('checkbox', name);
  await app.pressByRole('radio', /^命に関わる/);
  await pressExactButton(app, 'common.save');
  await page.getByRole('button', { name: 'ほかの人を追加' }).waitFor();
  await app.openPreview(DINNER_IN_BANGKOK);
});

test('one tap from Home shows a Bangkok cook who, what and how serious', async ({ app, page }) => {
  await app.pressButton('Haru');

  for (const text of ['อาจเป็นอันตรายถึงชีวิต', 'ลูกของฉันแพ้อาหารต่อไปนี้', 'กุ้ง', 'ถั่วลิสง', 'ไข่']) {
    await expect(page.getByTestId('card').getByText(text, { exact: true })).toBeInViewport();
  }
});

test("the mother reads the cook's warning in Japanese", async ({ app, page }) => {
  await app.pressButton('Haru');

  await app.pressByRole('radio', 'อาจมีปนอยู่เล็กน้อย');

  await expect(page.getByTestId('card').getByRole('radio', { checked: true })).toContainText(
    '少量が混ざる可能性があります',
  );
});

test("the allergy card leads to Thailand's ambulance number", async ({ app, page }) => {
  await app.pressButton('Haru');

  await app.pressButton('症状が出たら');

  await expect(page.getByText('1669')).toBeInViewport();
});
