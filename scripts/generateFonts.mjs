// Writes the Noto Sans subsets in assets/fonts. Each holds its script's common characters, for
// text that users type, plus every character of the bundled text that the full font has.
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = 'assets/fonts';
const PACKAGE_DIRECTORY = 'node_modules/@expo-google-fonts';
const WEIGHT_NUMBERS = { Regular: 400, SemiBold: 600, Bold: 700 };

function listIntegers(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function getCodePointRange(first, last) {
  return String.fromCodePoint(...listIntegers(first, last));
}

/** Returns the characters of a legacy double-byte `encoding` between two lead bytes. */
function decodeRows(encoding, firstLeadByte, lastLeadByte, firstTrailByte = 0xa1) {
  const decoder = new TextDecoder(encoding);
  return listIntegers(firstLeadByte, lastLeadByte)
    .flatMap((leadByte) =>
      listIntegers(firstTrailByte, 0xfe).map((trailByte) =>
        decoder.decode(Uint8Array.of(leadByte, trailByte)),
      ),
    )
    .join('');
}

function readJsonText(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('');
}

const sharedCharacters = [
  getCodePointRange(0x20, 0x17f),
  getCodePointRange(0x1ea0, 0x1ef9),
  getCodePointRange(0x2010, 0x203a),
  'ƠơƯư€₩₫฿→−≈',
  readJsonText('src/data'),
  readJsonText('src/i18n'),
].join('');

const FONTS = [
  {
    family: 'NotoSans',
    packageName: 'noto-sans',
    weights: ['Regular', 'Bold'],
    characters: getCodePointRange(0x300, 0x323),
  },
  {
    family: 'NotoSansThai',
    packageName: 'noto-sans-thai',
    weights: ['Regular', 'Bold'],
    characters: getCodePointRange(0xe01, 0xe5b),
  },
  {
    family: 'NotoSansJP',
    packageName: 'noto-sans-jp',
    weights: ['Regular', 'Bold'],
    characters: decodeRows('euc-jp', 0xa1, 0xa5) + decodeRows('euc-jp', 0xb0, 0xcf),
  },
  {
    family: 'NotoSansSC',
    packageName: 'noto-sans-sc',
    weights: ['SemiBold'],
    characters: decodeRows('gb2312', 0xa1, 0xa3) + decodeRows('gb2312', 0xb0, 0xf7),
  },
  {
    family: 'NotoSansTC',
    packageName: 'noto-sans-tc',
    weights: ['SemiBold'],
    characters: decodeRows('big5', 0xa1, 0xc6, 0x40),
  },
  {
    family: 'NotoSansKR',
    packageName: 'noto-sans-kr',
    weights: ['SemiBold'],
    characters: decodeRows('euc-kr', 0xb0, 0xc8),
  },
];

for (const { family, packageName, weights, characters } of FONTS) {
  for (const weight of weights) {
    const style = `${WEIGHT_NUMBERS[weight]}${weight}`;
    const source = readFileSync(
      `${PACKAGE_DIRECTORY}/${packageName}/${style}/${family}_${style}.ttf`,
    );
    const text = [...new Set(sharedCharacters + characters)].join('');
    const subset = await subsetFont(source, text, { targetFormat: 'truetype' });
    writeFileSync(`${OUTPUT_DIRECTORY}/${family}-${weight}.ttf`, subset);
    console.log(`${family}-${weight}.ttf: ${subset.length} bytes`);
  }
}
copyFileSync(`${PACKAGE_DIRECTORY}/noto-sans/LICENSE_FONT`, `${OUTPUT_DIRECTORY}/OFL.txt`);
