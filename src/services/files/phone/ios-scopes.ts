import type { IosModule } from './device-module';

/** By the address of what was picked. */
const scopes = new Map<string, { token: string; users: Set<symbol> }>();

/**
 * Keeps one scope open for all the files of a folder, of which a job may hold
 * thousands. The newest replaces the one before, which may date from before a
 * card was put back. The last user to call the returned function ends it.
 */
export const shareScope = (
  module: IosModule,
  uri: string,
  token: string,
): (() => Promise<void>) => {
  const older = scopes.get(uri);
  const user = Symbol();
  const users = (older?.users ?? new Set<symbol>()).add(user);
  scopes.set(uri, { token, users });
  if (older) void module.stopAccess(older.token);
  return async () => {
    if (!users.delete(user) || users.size > 0) return;
    const latest = scopes.get(uri)!;
    scopes.delete(uri);
    await module.stopAccess(latest.token);
  };
};
