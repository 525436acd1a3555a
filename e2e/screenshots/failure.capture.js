import { test } from './captureTest';

for (const database of ['failing', 'newer']) {
  test(`${database} database`, async ({ app, captureScreen }) => {
    await app.openPreview({ database });
    await captureScreen(`failure-${database}-database`);
  });
}
