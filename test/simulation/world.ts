import { createCompany } from '../e2e/support/company';
import { Ledger, type Edit } from './ledger';
import { Phone } from './phone';
import { Random } from './random';
import type { SimulationServer } from './server';

const REGISTRATION_TIME = Date.parse('2027-01-10T08:00:00Z');
const START_TIME = Date.parse('2027-01-13T08:00:00Z');

export const CLOCK_SKEWS_MS = [0, 5 * 60_000, -5 * 60_000, 24 * 3_600_000, -24 * 3_600_000];

export type World = Awaited<ReturnType<typeof createWorld>>;

/** A new company with two small areas, so that its four phones conflict often. */
export async function createWorld(server: SimulationServer, seed: number) {
  const random = new Random(seed);
  await server.control.reset();
  server.setTime(REGISTRATION_TIME);
  await server.publishTime();
  const company = await createCompany(server.control);
  const property = await company.createProperty();
  const areas = [
    await company.createArea(property.id, { name: 'Restroom', labels: ['Floor', 'Taps', 'Bins'] }),
    await company.createArea(property.id, { name: 'Stairwell', labels: ['Steps', 'Handrail'] }),
  ];
  server.setTime(START_TIME);
  await server.publishTime();

  const users = {
    admin: company.admin,
    manager: company.siteManager,
    managerSecondPhone: company.siteManager,
    foreman: company.foreman,
  };
  const phones = Object.entries(users).map(
    ([name, user]) => new Phone(name, user, server, random.fork()),
  );
  for (const phone of phones) {
    phone.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS)!;
    await phone.start();
    await phone.sync();
    phone.network.hasFaults = true;
  }

  let textCount = 0;
  return {
    server,
    random,
    company,
    propertyId: property.id,
    areaIds: areas.map((area) => area.id),
    phones,
    ledger: new Ledger(),
    stepLog: [] as string[],
    createUniqueText: () => `Text ${(textCount += 1)}`,
    createEdit: (phone: Phone): Edit => ({
      phone,
      savedAt: server.now(),
      stampedAt: phone.store.clock.now(),
    }),
  };
}
