import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import bundledRates from '../src/data/rates.json';

const RATES_PATH = 'src/data/rates.json';
const unitsPerJpy = Object.fromEntries(
  bundledRates.map(({ currency }) => [currency.toLowerCase(), 0.006]),
);

let workingDirectory;

function runScript(overrides) {
  const rateFile = { date: '2099-01-31', jpy: unitsPerJpy, ...overrides };
  writeFileSync(join(workingDirectory, 'jpy.json'), JSON.stringify(rateFile));
  const { status, stderr } = spawnSync(
    process.execPath,
    [resolve('scripts/updateRates.mjs'), 'jpy.json'],
    { cwd: workingDirectory, encoding: 'utf8' },
  );
  return { status, stderr, rates: JSON.parse(readFileSync(join(workingDirectory, RATES_PATH))) };
}

beforeEach(() => {
  workingDirectory = mkdtempSync(join(tmpdir(), 'update-rates-'));
  cpSync(RATES_PATH, join(workingDirectory, RATES_PATH));
});

afterEach(() => rmSync(workingDirectory, { recursive: true }));

describe('updateRates', () => {
  it('rewrites every currency as yen per unit with the date of the file', () => {
    expect(runScript().rates).toEqual(
      bundledRates.map(({ currency }) => ({
        currency,
        jpyPerUnit: '166.667',
        asOf: '2099-01-31',
        source: 'currency-api',
      })),
    );
  });

  it.each([
    ['the rate of VND is undefined', { jpy: { ...unitsPerJpy, vnd: undefined } }],
    ['the rate of USD is 0', { jpy: { ...unitsPerJpy, usd: 0 } }],
    ['has no "jpy" table', { jpy: undefined }],
    ['expected YYYY-MM-DD', { date: '2099-02-30' }],
    ['is before the bundled', { date: '2020-01-01' }],
  ])('leaves the rates unchanged and reports "%s"', (message, overrides) => {
    expect(runScript(overrides)).toEqual({
      status: 1,
      stderr: expect.stringContaining(message),
      rates: bundledRates,
    });
  });
});
