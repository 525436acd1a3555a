import { buildStay, buildTrip } from '../../dev/fixtures/factories';
import { createTestServices } from '../../test/createTestServices';
import { createStores } from './createStores';

async function countStartupStatements(shelvedTripCount) {
  const trips = Array.from({ length: shelvedTripCount }, () =>
    buildTrip({ status: 'shelved', stays: [buildStay()] }),
  );
  const { connection, services } = await createTestServices({ trips });
  const initialCount = connection.statements.length;
  await createStores(services);
  return connection.statements.length - initialCount;
}

it('runs as many SQL statements with 500 shelved trips as with none', async () => {
  expect(await countStartupStatements(500)).toBe(await countStartupStatements(0));
});
