/** Increment on any change to the tables or to the data derived into them: the cache is rebuilt. */
export const SCHEMA_VERSION = 1;

/** True for an activity whose list row, or whose duplicate's, awaits a health store read. */
export const PENDING_CONDITION = `
  recordedTotalsJson IS NULL OR areTotalsProvisional OR isRouteProvisional OR (
    routeStatus = 'unread'
    AND (duplicateGroupId IS NOT NULL OR recordedTotalsJson ->> 'distanceM' IS NULL)
  )`;

export const SCHEMA_SQL = `
  CREATE TABLE activities (
    id TEXT PRIMARY KEY,
    revision TEXT NOT NULL,
    sport TEXT NOT NULL,
    start INTEGER NOT NULL,
    "end" INTEGER NOT NULL,
    monthKey TEXT NOT NULL,
    duplicateGroupId TEXT,
    isListed INTEGER NOT NULL DEFAULT 1,
    routeStatus TEXT NOT NULL DEFAULT 'unread',
    isRouteProvisional INTEGER NOT NULL DEFAULT 0,
    areTotalsProvisional INTEGER NOT NULL DEFAULT 0,
    recordedTotalsJson TEXT,
    derivedTotalsJson TEXT,
    summaryJson TEXT NOT NULL
  );
  CREATE INDEX activitiesByMonth ON activities (monthKey, start, id) WHERE isListed = 1;
  CREATE INDEX activitiesBySport ON activities (sport, monthKey, start, id) WHERE isListed = 1;
  CREATE INDEX activitiesByGroup ON activities (duplicateGroupId) WHERE duplicateGroupId IS NOT NULL;
  CREATE INDEX pendingActivities ON activities (start) WHERE ${PENDING_CONDITION};

  CREATE TABLE routes (
    activityId TEXT PRIMARY KEY,
    points BLOB NOT NULL
  );

  CREATE TABLE routeOverviews (
    activityId TEXT PRIMARY KEY,
    centerLat REAL NOT NULL,
    centerLon REAL NOT NULL,
    latRadius REAL NOT NULL,
    lonRadius REAL NOT NULL,
    outlinePath TEXT NOT NULL,
    points BLOB NOT NULL
  );

  CREATE TABLE heartRates (
    activityId TEXT PRIMARY KEY,
    samples BLOB NOT NULL
  );

  CREATE TABLE photoMatches (
    activityId TEXT PRIMARY KEY,
    inputKey TEXT NOT NULL,
    matchesJson TEXT NOT NULL
  );

  CREATE TABLE storyMaps (
    activityId TEXT PRIMARY KEY,
    inputKey TEXT NOT NULL,
    mapJson TEXT NOT NULL
  );

  CREATE TRIGGER deleteSamples AFTER DELETE ON activities BEGIN
    DELETE FROM routes WHERE activityId = old.id;
    DELETE FROM routeOverviews WHERE activityId = old.id;
    DELETE FROM heartRates WHERE activityId = old.id;
    DELETE FROM storyMaps WHERE activityId = old.id;
  END;

  PRAGMA user_version = ${SCHEMA_VERSION};
`;
