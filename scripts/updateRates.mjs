// Rewrites src/data/rates.json from a downloaded copy of v1/currencies/jpy.json of the npm package
// @fawazahmed0/currency-api (CC0). The ECB's file lacks TWD and VND.
import { readFileSync, writeFileSync } from 'node:fs';

import { Big } from 'big.js';
import { isMatch } from 'date-fns/isMatch';

const RATES_PATH = 'src/data/rates.json';
const SIGNIFICANT_DIGITS = 6;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

function buildRate({ currency, asOf }, { date, jpy }) {
  const unitsPerJpy = jpy[currency.toLowerCase()];
  if (typeof unitsPerJpy !== 'number' || unitsPerJpy <= 0)
    throw new Error(`the rate of ${currency} is ${unitsPerJpy}, expected a positive number`);
  if (date < asOf) throw new Error(`date ${date} is before the bundled ${currency} date ${asOf}`);

  const jpyPerUnit = Big(1).div(unitsPerJpy).prec(SIGNIFICANT_DIGITS).toFixed();
  return { currency, jpyPerUnit, asOf: date, source: 'currency-api' };
}

function updateRates(inputPath) {
  if (!inputPath) throw new Error('usage: node scripts/updateRates.mjs <path to jpy.json>');
  const rateFile = readJson(inputPath);
  if (!rateFile?.jpy) throw new Error(`${inputPath} has no "jpy" table`);
  if (rateFile.date?.length !== 10 || !isMatch(rateFile.date, 'yyyy-MM-dd'))
    throw new Error(`date is ${rateFile.date}, expected YYYY-MM-DD`);

  const previousRates = readJson(RATES_PATH);
  const rates = previousRates.map((previousRate) => buildRate(previousRate, rateFile));
  writeFileSync(RATES_PATH, `${JSON.stringify(rates, null, 2)}\n`);
  rates.forEach(({ currency, jpyPerUnit }, index) =>
    console.log(`${currency}: ${previousRates[index].jpyPerUnit} -> ${jpyPerUnit} JPY`),
  );
}

try {
  updateRates(process.argv[2]);
} catch (error) {
  console.error(`${RATES_PATH} is unchanged: ${error.message}`);
  process.exitCode = 1;
}
