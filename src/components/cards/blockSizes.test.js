import { buildStay, buildTrip } from '../../../dev/fixtures/factories';
import { buildStayDestinationCard } from '../../domain/cards/buildDestinationCards';
import { createBlock, createLiteralLine } from '../../domain/cards/cardModel';
import { chooseBlockSizes } from './blockSizes';

const PORTRAIT_AREA = { width: 350, height: 720 };

function chooseDestinationSizes(stayValues) {
  const card = buildStayDestinationCard(buildTrip(), buildStay(stayValues));
  const heroBlock = card.blocks.find((block) => block.type === 'hero');
  return chooseBlockSizes(heroBlock, card, PORTRAIT_AREA);
}

it('fills a portrait screen with the name and address of a destination', () => {
  expect(
    chooseDestinationSizes({ name: 'Hôtel des Lilas', address: '12 rue des Lilas, 75019 Paris' }),
  ).toEqual({ primary: 68, secondary: 38 });
});

it('keeps a short address smaller than a long name', () => {
  const sizes = chooseDestinationSizes({ name: 'Grand Hôtel '.repeat(20), address: 'Paris' });

  expect(sizes.secondary).toBeLessThan(sizes.primary);
});

it.each(['help', 'passport'])('draws the number on a %s card large', (type) => {
  const block = createBlock('hero', [createLiteralLine('primary', '1669', 'en')]);

  expect(chooseBlockSizes(block, { type }, PORTRAIT_AREA).primary).toBe(92);
});
