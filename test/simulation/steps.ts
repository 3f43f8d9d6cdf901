import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import * as inspectionActions from './inspectionActions';
import type { Phone } from './phone';
import * as recoveryActions from './recoveryActions';
import { countEvent } from './statistics';
import * as taskActions from './taskActions';
import { CLOCK_SKEWS_MS, type World } from './world';

const STEP_DURATION_MS = 60_000;

async function setManagerAccess(world: World, hasAccess: boolean): Promise<void> {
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
  pullAllPhones: (world) => Promise.all(world.phones.map((phone) => phone.pull())),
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
  syncAllPhones: 3,
  breakImage: 1,
  retakeBrokenImages: 3,
  resolveRejection: 4,
  deliverLateRequests: 2,
  restartApp: 1,
  scheduleKill: 5,
  changeClock: 2,
};
const FOREMAN_WEIGHTS = { ...COMMON_WEIGHTS, sync: 30, reportTask: 30 };
const MANAGER_WEIGHTS = {
  ...COMMON_WEIGHTS,
  ratePoint: 30,
  rateRemaining: 2,
  releaseHeldChanges: 2,
  signInspection: 12,
  discardInspection: 2,
  reviewTask: 14,
  changeAccess: 1,
  addPoint: 1,
};

/** The other actions send no request, so the server's clock need not be set for them. */
const ONLINE_ACTION_PATTERN = /sync|pull|sign|deliver|Access|addPoint/;

/** Lets `phone` do one thing, a minute after the previous step. */
async function runStep(world: World, phone: Phone, name: keyof typeof ACTIONS): Promise<void> {
  const { server } = world;
  world.stepLog.push(`${phone.name}.${name}`);
  server.setTime(server.now() + STEP_DURATION_MS);
  if (ONLINE_ACTION_PATTERN.test(name)) await server.publishTime();
  await phone.runUntilKilled(() => ACTIONS[name](world, phone));
}

/** Signs one inspection and reports a task, so that the managers' reviews can conflict. */
export async function runOpeningSteps(world: World): Promise<void> {
  const [phone, , , foremanPhone] = world.phones;
  for (let count = 0; count < 6; count += 1) await runStep(world, phone, 'ratePoint');
  await runStep(world, phone, 'signInspection');
  await runStep(world, phone, 'sync');
  for (const name of ['pull', 'reportTask', 'reportTask', 'sync', 'pullAllPhones'] as const) {
    await runStep(world, foremanPhone, name);
  }
}

export function runRandomStep(world: World): Promise<void> {
  const { random } = world;
  const phone = random.pickItem(world.phones)!;
  const name = phone.isForeman
    ? random.pickWeighted(FOREMAN_WEIGHTS)
    : random.pickWeighted(MANAGER_WEIGHTS);
  return runStep(world, phone, name);
}

/** Kills the server's process while all phones are syncing. */
export async function restartServerDuringSync(world: World): Promise<void> {
  countEvent('fault: server killed');
  await world.server.publishTime();
  const killing = sleep(world.random.getInteger(40)).then(() => world.server.kill());
  await Promise.all([syncAllPhones(world), killing]);
  await world.server.restart();
}
