// Steps that the tool specs and captures share. `app` is the fixture from previewTest.js.
import { pressExactButton } from './editorActions';

/** Opens the row of the Tools tab whose title is the interface text `titleKey`. */
export async function openTool(app, titleKey) {
  await app.openTab('Tools');
  await app.pressButton(new RegExp(`^${app.t(titleKey)} `));
}

export async function pressKeys(app, keys) {
  for (const key of keys) await app.pressButton(new RegExp(`^${key}$`));
}

export async function saveRate(app, text) {
  await app.enterText(app.t('converter.rateLabel'), text);
  await pressExactButton(app, 'common.save');
}
