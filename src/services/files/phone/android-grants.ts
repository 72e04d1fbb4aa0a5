import { releaseLongTermAccess } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { createSerialQueue } from '@/imaging/basics/serial-queue';
import type { Reference } from '@/services/file-access';
import { claims } from '@/services/files/claims';

import type { AndroidModule } from './device-module';
import { deviceModule } from './device-module';

// A file has one address, content://PROVIDER/document/ID, however it was picked.
// If it came with a folder, `bookmark` is that folder's address.

/** Left free by a pick of several files, for folders, single files and saves. */
const RESERVED_GRANTS = 32;

/** Past this, Android silently drops the oldest grant. */
const grantLimit = (): number => (Number(Platform.Version) >= 30 ? 512 : 128);

const grantFor = ({ uri, bookmark }: Reference): string => bookmark ?? uri;

/** The address that the file's grant covers. */
export const grantedUri = ({ uri, bookmark }: Reference): string =>
  bookmark === null ? uri : bookmark + uri.slice(uri.lastIndexOf('/document/'));

const inTurn = createSerialQueue();

/** The grants held afterwards. A pick that does not fit gets none: it would need relinking anyway. */
const takeGrants = async (wanted: Set<string>): Promise<Set<string>> => {
  const module = deviceModule<AndroidModule>();
  if (!module) return new Set();
  const held = new Set(await module.listGrants());
  const missing = [...wanted].filter((uri) => !held.has(uri));
  const room =
    grantLimit() - held.size - (missing.length > 1 ? RESERVED_GRANTS : 0);
  if (missing.length > room) return held;
  // Most apps that hand a file over offer no lasting grant.
  await Promise.allSettled(
    missing.map((uri) => module.takeGrant(uri).then(() => held.add(uri))),
  );
  return held;
};

/** Makes access last where it can. The rest stay readable until the app closes. */
export const hold = <T extends Reference>(
  picked: T[],
): Promise<{ locations: T[]; isLasting: boolean }> =>
  inTurn(async () => {
    const held = await takeGrants(new Set(picked.map(grantFor)));
    const lasts = (location: Reference): boolean =>
      held.has(grantFor(location));
    // A passing grant must not replace a lasting one to the same file.
    const known = new Map(
      claims
        .needed()
        .filter(lasts)
        .map(({ uri, bookmark }) => [uri, { bookmark }]),
    );
    const locations = picked.map((location) =>
      claims.add(
        lasts(location)
          ? location
          : { ...location, ...known.get(location.uri) },
      ),
    );
    return { locations, isLasting: locations.every(lasts) };
  });

export const releaseUnusedGrants = (): Promise<void> =>
  inTurn(async () => {
    const held = (await deviceModule<AndroidModule>()?.listGrants()) ?? [];
    const needed = new Set(claims.needed().map(grantFor));
    await releaseLongTermAccess(held.filter((uri) => !needed.has(uri)));
  });
