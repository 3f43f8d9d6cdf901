import type { Reader } from '../../mobile/src/storage/database';
import { listRatings } from '../../mobile/src/storage/queries/common';
import type { LocalInspection } from '../../mobile/src/storage/rows';
import { FAKE_PHOTO, FAKE_SIGNATURE_URI } from '../fakes/fakeAdapters';
import type { Rows } from './memoryServer';
import { buildArea, buildPoint, buildProperty } from './rows';
import type { openSeededEngine } from './seededEngine';

type Phone = Awaited<ReturnType<typeof openSeededEngine>>;

/** `area-1` has the active points 1 and 2; `area-2` has point 3. */
export function buildStructure(): Rows {
  return {
    properties: [buildProperty()],
    areas: [buildArea(), buildArea({ id: 'area-2', name: 'Stairwell A' })],
    points: [
      buildPoint(),
      buildPoint({ id: 'point-2', label: 'Bins emptied', sortIndex: 1 }),
      buildPoint({ id: 'point-deleted', sortIndex: 2, active: false }),
      buildPoint({ id: 'point-3', areaId: 'area-2', label: 'Steps swept' }),
    ],
  };
}

/** Returns the newest inspection of `area-1`. */
export async function readInspection(reader: Reader) {
  const inspection = await reader.getFirst<LocalInspection>(
    "SELECT * FROM inspections WHERE areaId = 'area-1' ORDER BY startedAt DESC",
  );
  return { inspection, ratings: inspection ? await listRatings(reader, inspection.id) : [] };
}

/** Rates a point of `area-1` deficient, and returns the key of its photo. */
export async function recordDefect({ commands }: Phone, pointId = 'point-1'): Promise<string> {
  const key = await commands.importMedia(FAKE_PHOTO.uri, 'photo');
  await commands.ratePoint('area-1', { pointId, result: 'deficient', photoKeys: [key] });
  return key;
}

/** Rates the remaining points of `area-1` and signs. Returns the key of the signature. */
export async function signInspection({ commands, read }: Phone): Promise<string> {
  await commands.rateRemainingOk('area-1');
  const { inspection, ratings } = await read(readInspection);
  const managerSignatureKey = await commands.importMedia(FAKE_SIGNATURE_URI, 'signature');
  await commands.completeInspection({
    inspection: inspection!,
    ratings,
    managerSignatureKey,
    contactName: null,
    contactSignatureKey: null,
  });
  return managerSignatureKey;
}
