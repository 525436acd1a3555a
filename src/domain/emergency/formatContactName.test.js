import { formatContactName } from './formatContactName';

it.each([
  ['在バルセロナ日本国総領事館', '在バルセロナ日本国総領事館'],
  ['在サンフランシスコ日本国総領事館', '在サンフランシスコ\n日本国総領事館'],
])('formats %s as %j', (nameJa, expected) => {
  expect(formatContactName({ nameJa }, 'ja')).toBe(expected);
});
