/** Opens the Cards screen of the preview's trip `sample`. */
export async function openCards(app, sample) {
  await app.openPreview({ sample });
  await app.pressButton(new RegExp(`^${app.t('home.cards')}$`));
}

export function openOwnProfile(app) {
  const title = app.t('allergy.personTypes.self');
  return app.pressButton(new RegExp(`^${app.t('allergy.personSummary', { title, subtitle: '' })}`));
}

export function openFirstAllergyCard(app, page) {
  const name = new RegExp(`^${app.t('cards.kinds.allergy')} `);
  return page.getByRole('button', { name }).first().click();
}

/** Picks the items `itemNames` in the open editor's sheet. */
export async function pickItems(app, page, itemNames) {
  await app.pressButton(app.t('allergy.browseItems'));
  for (const name of itemNames)
    await page.getByRole('dialog').getByRole('checkbox', { name, exact: true }).check();
  await app.pressButton(app.t('common.close'));
}
