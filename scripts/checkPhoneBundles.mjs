// Prints the size of each exported phone bundle. Fails when one holds a file from dev/ or test/, or
// exceeds a size budget.
// Usage: node scripts/checkPhoneBundles.mjs <export directory>
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 6_500_000;
const MAX_ASSET_BYTES = 12_000_000;

const exportDirectory = process.argv[2];
const readJson = (fileName) =>
  JSON.parse(readFileSync(path.join(exportDirectory, fileName), 'utf8'));
const getFileSize = (fileName) => statSync(path.join(exportDirectory, fileName)).size;

for (const [platform, { bundle, assets }] of Object.entries(
  readJson('metadata.json').fileMetadata,
)) {
  const { sources } = readJson(`${bundle}.map`);
  const bytecodeBytes = getFileSize(bundle);
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  const assetBytes = assetPaths.reduce((total, assetPath) => total + getFileSize(assetPath), 0);
  console.log(`${platform}: bytecode ${bytecodeBytes} bytes, assets ${assetBytes} bytes`);

  const problems = [
    !sources.includes('/App.js') && 'source map has no /App.js, so its paths cannot be checked',
    ...sources
      .filter((source) => /^\/(dev|test)\//.test(source))
      .map((source) => `bundle holds ${source}`),
    bytecodeBytes > MAX_BYTECODE_BYTES && `bytecodeBytes exceeds ${MAX_BYTECODE_BYTES}`,
    assetBytes > MAX_ASSET_BYTES && `assetBytes exceeds ${MAX_ASSET_BYTES}`,
  ].filter(Boolean);

  for (const problem of problems) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
