/** Usage: npm run test:simulation -- [--runs N] [--seed FIRST_SEED] */
import { parseArgs } from 'node:util';

import { listQueues } from '../../mobile/src/sync/queues';
import { assertInvariants } from './invariants';
import { retakeBrokenImages } from './recoveryActions';
import { SimulationServer } from './server';
import { eventCounts } from './statistics';
import { restartServerDuringSync, runOpeningSteps, runRandomStep } from './steps';
import { createWorld, type World } from './world';

const STEP_COUNT = 55;
/** A server restart takes longer than a whole run, so only every twentieth seed has one. */
const SERVER_RESTART_INTERVAL = 20;
const MAX_SETTLING_PASSES = 5;

/** Ends all faults, lets each phone empty its outbox, then lets each catch up with the others. */
async function settlePhones(world: World): Promise<void> {
  await world.server.publishTime();
  for (const phone of world.phones) {
    phone.network.hasFaults = false;
    await phone.start();
    for (let pass = 0; pass < MAX_SETTLING_PASSES; pass += 1) {
      if ((await phone.read(listQueues)).length === 0) break;
      await retakeBrokenImages(world, phone);
      await phone.sync();
    }
    await phone.network.deliverLateRequests();
  }
  // The second pull is needed when the first one finishes an interrupted pull.
  for (const phone of [...world.phones, ...world.phones]) await phone.pull();
}

/** Returns whether all invariants held. */
async function runSimulation(server: SimulationServer, seed: number): Promise<boolean> {
  const world = await createWorld(server, seed);
  const restartStep = seed % SERVER_RESTART_INTERVAL === 1 && world.random.getInteger(STEP_COUNT);
  try {
    await runOpeningSteps(world);
    for (let step = 0; step < STEP_COUNT; step += 1) {
      await runRandomStep(world);
      if (step === restartStep) await restartServerDuringSync(world);
    }
    await settlePhones(world);
    await assertInvariants(world);
    return true;
  } catch (error) {
    console.error(`Seed ${seed} failed. Repeat it with --seed ${seed} --runs 1.`);
    console.error(
      `Steps: ${world.stepLog.join(' ')}\n${error instanceof Error ? error.stack : error}\n`,
    );
    return false;
  } finally {
    await Promise.all(world.phones.map((phone) => phone.dispose()));
  }
}

async function runSimulations(): Promise<void> {
  const { values } = parseArgs({
    options: { runs: { type: 'string', default: '12' }, seed: { type: 'string', default: '1' } },
  });
  const [runCount, firstSeed] = [Number(values.runs), Number(values.seed)];
  if (!Number.isInteger(runCount) || runCount < 1 || !Number.isInteger(firstSeed)) {
    throw new Error('--runs must be a positive integer, and --seed an integer');
  }
  const failedSeeds: number[] = [];
  const server = await SimulationServer.start();
  try {
    for (let seed = firstSeed; seed < firstSeed + runCount; seed += 1) {
      if (!(await runSimulation(server, seed))) failedSeeds.push(seed);
      if (seed % 50 === 0) console.log(`Seed ${seed} done, ${failedSeeds.length} failed so far`);
    }
  } finally {
    await server.stop();
  }
  console.table(Object.fromEntries([...eventCounts].sort()));
  console.log(`${runCount - failedSeeds.length} of ${runCount} runs passed.`);
  if (failedSeeds.length === 0) return;
  console.error(`Failed seeds: ${failedSeeds.join(', ')}`);
  process.exitCode = 1;
}

void runSimulations();
