import { groupItems } from './groupItems';

it('groups items by key in their original order', () => {
  const groups = groupItems(['b2', 'a1', 'b1'], (item) => item[0]);

  expect([...groups]).toEqual([
    ['b', ['b2', 'b1']],
    ['a', ['a1']],
  ]);
});
