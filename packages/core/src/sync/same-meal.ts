import { versionId, type Entry, type Version } from './entry';

/** All of a meal but who logged it and at what time of its day. */
function counted({ record }: Version): string | null {
  if (record?.kind !== 'meal') return null;
  const { deviceId, deviceName, eatenAt, offsetMinutes, updatedAt, ...meal } = record;
  return JSON.stringify(meal);
}

const loggedBy = ({ record }: Version): string => (record?.kind === 'meal' ? record.deviceId : '');
const rank = (version: Version): string => `${version.updatedAt} ${versionId(version)}`;

/**
 * The versions that only repeat an earlier one, as when two parents confirm one plan. An edit keeps the
 * device that logged its meal, so two edits of the time are not among them. Every device ranks versions
 * alike, so no two devices drop each other's.
 */
export function repeatedVersions({ versions }: Entry): Version[] {
  return versions.filter(
    (version) =>
      counted(version) !== null &&
      versions.some(
        (first) =>
          rank(first) < rank(version) &&
          loggedBy(first) !== loggedBy(version) &&
          counted(first) === counted(version),
      ),
  );
}
