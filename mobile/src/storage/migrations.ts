import type { SqlDatabase } from '../adapters/types';

const STRUCTURE_TABLES = `
  CREATE TABLE members (
    id TEXT PRIMARY KEY, role TEXT, name TEXT, email TEXT, locale TEXT, active INTEGER,
    morningEmailEnabled INTEGER, lockedUntil TEXT, pinResetRequired INTEGER
  );
  CREATE TABLE holidays (id TEXT PRIMARY KEY, date TEXT, name TEXT);
  CREATE TABLE templates (id TEXT PRIMARY KEY, name TEXT, kind TEXT, items TEXT);
  CREATE TABLE properties (
    id TEXT PRIMARY KEY, name TEXT, addressText TEXT, siteManagerIds TEXT, defaultForemanId TEXT,
    reportLocale TEXT, targetRate REAL, active INTEGER, createdAt TEXT
  );
  CREATE TABLE recipients (id TEXT PRIMARY KEY, propertyId TEXT, email TEXT, name TEXT);
  CREATE INDEX recipientsByProperty ON recipients (propertyId);
  CREATE TABLE areas (
    id TEXT PRIMARY KEY, propertyId TEXT, name TEXT, kind TEXT, sortIndex INTEGER, active INTEGER
  );
  CREATE INDEX areasByProperty ON areas (propertyId, active, sortIndex);
  CREATE TABLE points (
    id TEXT PRIMARY KEY, areaId TEXT, label TEXT, sortIndex INTEGER, active INTEGER,
    recentNotes TEXT
  );
  CREATE INDEX pointsByArea ON points (areaId, active, sortIndex);
  CREATE TABLE reports (
    id TEXT PRIMARY KEY, propertyId TEXT, month TEXT, status TEXT, failureReason TEXT, sentAt TEXT,
    complianceRate REAL, recipientCount INTEGER, outdated INTEGER
  );
  CREATE INDEX reportsByProperty ON reports (propertyId, month);
`;

// Each table has a backup table with the same columns. See overlay/backup.ts.
const WORK_TABLES = `
  CREATE TABLE inspections (
    id TEXT PRIMARY KEY, propertyId TEXT, areaId TEXT, areaName TEXT, inspectorId TEXT,
    inspectorName TEXT, status TEXT, startedAt TEXT, updatedAt TEXT, completedAt TEXT,
    okCount INTEGER, deficientCount INTEGER, managerSignatureKey TEXT, contactName TEXT,
    contactSignatureKey TEXT, isPending INTEGER NOT NULL DEFAULT 0, checklist TEXT
  );
  CREATE INDEX inspectionsByArea ON inspections (areaId, status, completedAt);
  CREATE INDEX inspectionsByProperty ON inspections (propertyId, completedAt);
  CREATE INDEX inspectionsByStatus ON inspections (status, completedAt);
  CREATE INDEX pendingInspections ON inspections (isPending) WHERE isPending = 1;
  CREATE TABLE inspectionsBackup AS SELECT * FROM inspections;

  CREATE TABLE ratings (
    id TEXT PRIMARY KEY, inspectionId TEXT, pointId TEXT, result TEXT, note TEXT, photoKeys TEXT,
    photoMarks TEXT, ratedAt TEXT, ratedById TEXT, isPending INTEGER NOT NULL DEFAULT 0,
    UNIQUE (inspectionId, pointId)
  );
  CREATE INDEX defectsByTime ON ratings (ratedAt) WHERE result = 'deficient';
  CREATE INDEX pendingRatings ON ratings (isPending) WHERE isPending = 1;
  CREATE TABLE ratingsBackup AS SELECT * FROM ratings;

  CREATE TABLE tasks (
    id TEXT PRIMARY KEY, ratingId TEXT, inspectionId TEXT, propertyId TEXT, areaId TEXT,
    pointId TEXT, propertyName TEXT, areaName TEXT, pointLabel TEXT, note TEXT, photoKeys TEXT,
    photoMarks TEXT, foundAt TEXT, createdAt TEXT, foremanId TEXT, status TEXT, dueDate TEXT,
    attemptCount INTEGER, doneAt TEXT, donePhotoKeys TEXT, returnReason TEXT, approvedAt TEXT,
    isPending INTEGER NOT NULL DEFAULT 0, events TEXT
  );
  CREATE INDEX tasksByStatus ON tasks (status, dueDate, foremanId);
  CREATE INDEX tasksByArea ON tasks (areaId);
  CREATE INDEX tasksByProperty ON tasks (propertyId, status);
  CREATE INDEX tasksByInspection ON tasks (inspectionId);
  CREATE INDEX pendingTasks ON tasks (isPending) WHERE isPending = 1;
  CREATE TABLE tasksBackup AS SELECT * FROM tasks;
`;

const LOCAL_TABLES = `
  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE, subjectId TEXT NOT NULL,
    subject TEXT NOT NULL, change TEXT NOT NULL, mediaKeys TEXT NOT NULL, status TEXT NOT NULL,
    outcome TEXT, revision INTEGER
  );
  CREATE INDEX outboxBySubject ON outbox (subjectId);
  CREATE TABLE inspectionAliases (id TEXT PRIMARY KEY, inspectionId TEXT NOT NULL);
  CREATE TABLE drafts (key TEXT PRIMARY KEY, content TEXT NOT NULL);
  CREATE TABLE media (
    key TEXT NOT NULL, rendition TEXT NOT NULL, kind TEXT NOT NULL, status TEXT NOT NULL,
    size INTEGER NOT NULL, storedAt INTEGER NOT NULL, PRIMARY KEY (key, rendition)
  );
  CREATE TABLE unconfirmedRows (entity TEXT, id TEXT, PRIMARY KEY (entity, id)) WITHOUT ROWID;
  CREATE TABLE syncState (
    cursor TEXT, revision INTEGER, company TEXT, lastSyncedAt TEXT, prunedMonth TEXT,
    clockOffsetMs INTEGER NOT NULL
  );
  INSERT INTO syncState (clockOffsetMs) VALUES (0);
`;

/**
 * Entry `n` takes a database from `user_version` n to n + 1. Never edit a released entry, and never
 * drop the outbox, the drafts or the media. To fill a new synced column, set `syncState.cursor` to
 * NULL, which makes the next pull a full load.
 */
export const MIGRATIONS: readonly string[] = [STRUCTURE_TABLES + WORK_TABLES + LOCAL_TABLES];

/** Each migration commits together with its version number, or not at all. */
export async function migrateDatabase(
  connection: SqlDatabase,
  migrations: readonly string[],
): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (let version = row?.user_version ?? 0; version < migrations.length; version += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
