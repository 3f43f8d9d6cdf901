import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import * as inspectionActions from './inspectionActions';
import type { Phone } from './phone';
import * as recoveryActions from './recoveryActions';
import { countEvent } from './statistics';
import * as taskActions from './taskActions';
import { CLOCK_SKEWS_MS, type World } from './world';

const STEP_DURATION_MS = 60_000;

export async function setManagerAccess(world: World, hasAccess: boolean): Promise<void> {
  const { admin, siteManager } = world.company;
  const propertyIds = hasAccess ? [world.propertyId] : [];
  await admin.api.put(`/members/${siteManager.id}/properties`, { propertyIds });
}

async function syncAllPhones(world: World): Promise<void> {
  await Promise.all(world.phones.map((phone) => phone.runUntilKilled(() => phone.sync())));
}

const ACTIONS = {
  ratePoint: inspectionActions.ratePoint,
  rateRemaining: inspectionActions.rateRemainingAndUndo,
  signInspection: inspectionActions.signInspection,
  discardInspection: inspectionActions.discardInspection,
  reportTask: taskActions.reportTask,
  reviewTask: taskActions.reviewTask,
  breakImage: recoveryActions.breakImage,
  retakeBrokenImages: recoveryActions.retakeBrokenImages,
  resolveRejection: recoveryActions.resolveRejection,
  releaseHeldChanges: (_, phone) => phone.releaseHeldChanges(),
  sync: (_, phone) => phone.sync(),
  pull: (_, phone) => phone.pull(),
  syncAllPhones,
  deliverLateRequests: (_, phone) => phone.network.deliverLateRequests(),
  restartApp: (_, phone) => phone.start(),
  scheduleKill: async ({ random }, phone) => phone.scheduleKill(random.getInteger(40)),
  changeClock: async ({ random }, phone) => (phone.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS)!),
  changeAccess: (world) => setManagerAccess(world, world.random.isHit(0.6)),
  addPoint: ({ company, random, areaIds, createUniqueText }) => {
    const point = { id: randomUUID(), label: createUniqueText() };
    return company.admin.api.post(`/areas/${random.pickItem(areaIds)}/points`, point);
  },
} satisfies Record<string, (world: World, phone: Phone) => Promise<unknown>>;

const COMMON_WEIGHTS = {
  sync: 16,
  pull: 3,
  syncAllPhones: 4,
  breakImage: 1,
  retakeBrokenImages: 3,
  resolveRejection: 4,
  deliverLateRequests: 2,
  restartApp: 1,
  scheduleKill: 5,
  changeClock: 2,
};
const FOREMAN_WEIGHTS = { ...COMMON_WEIGHTS, reportTask: 30 };
const MANAGER_WEIGHTS = {
  ...COMMON_WEIGHTS,
  ratePoint: 30,
  rateRemaining: 2,
  releaseHeldChanges: 2,
  signInspection: 12,
  discardInspection: 2,
  reviewTask: 10,
  changeAccess: 1,
  addPoint: 1,
};

/** Lets one phone do one thing, a minute after the previous step. */
export async function runRandomStep(world: World, log: string[]): Promise<void> {
  const { random, server } = world;
  const phone = random.pickItem(world.phones)!;
  const name = phone.isForeman
    ? random.pickWeighted(FOREMAN_WEIGHTS)
    : random.pickWeighted(MANAGER_WEIGHTS);
  log.push(`${phone.name}.${name}`);
  server.setTime(server.now() + STEP_DURATION_MS);
  await server.publishTime();
  await phone.runUntilKilled(() => ACTIONS[name](world, phone));
}

/** Kills the server's process while all phones are syncing. */
export async function restartServerDuringSync(world: World): Promise<void> {
  countEvent('fault: server killed');
  const killing = sleep(world.random.getInteger(40)).then(() => world.server.kill());
  await Promise.all([syncAllPhones(world), killing]);
  await world.server.restart();
}
