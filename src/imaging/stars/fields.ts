import type { Steps } from '@/imaging/basics/steps';

import { ANCHOR, FEWEST_COMPARED, FEWEST_STARS, SURE_STARS } from './limits';
import type { ListedLight } from './nights';
import type { PatternMatch } from './pattern-match';
import { matchPattern } from './pattern-match';

export interface MatchedLight extends ListedLight {
  match: PatternMatch;
}

/** One area of sky. Its stars tell it from the next, since many programs name no target. */
export interface Field {
  /** The lights that show its stars. */
  members: MatchedLight[];
  /** Lights taken about then that show no field, as under thick cloud. */
  strays: ListedLight[];
}

// Bounds the work: a light is tried against so many fields.
const RECENT_FIELDS = 3;

const isReal = ({ members }: Field): boolean =>
  members.length >= FEWEST_COMPARED &&
  (members[0]!.figures.count >= SURE_STARS ||
    members.some(({ match }) => match.moved));

/** The fields of a night whose lights are in order of capture. */
export function* splitIntoFields(
  night: readonly ListedLight[],
): Steps<Field[]> {
  const homes = new Array<Field | undefined>(night.length);
  const join = (at: number, field: Field): boolean => {
    const { index, info, figures } = night[at]!;
    const anchor = field.members[0]?.figures ?? figures;
    const match = matchPattern(anchor, figures, info);
    if (!match) return false;
    field.members.push({ index, info, figures, match });
    homes[at] = field;
    return true;
  };
  // A field is known by its first light, which should not be a clouded one.
  const mayAnchor = (at: number): boolean => {
    const { count } = night[at]!.figures;
    return (
      count >= FEWEST_STARS &&
      night
        .slice(at, at + ANCHOR.next + 1)
        .every(({ figures }) => figures.count <= ANCHOR.times * count)
    );
  };

  // The field seen last comes first.
  const fields: Field[] = [];
  for (let at = 0; at < night.length; at++) {
    yield;
    let place = 0;
    while (
      place < Math.min(fields.length, RECENT_FIELDS) &&
      !join(at, fields[place]!)
    )
      place++;
    if (homes[at]) {
      if (place > 0) fields.unshift(...fields.splice(place, 1));
    } else if (mayAnchor(at)) {
      const field: Field = { members: [], strays: [] };
      if (!join(at, field)) continue;
      fields.unshift(field);
      // Those passed over as its anchor count towards it too.
      for (let back = Math.max(0, at - ANCHOR.next); back < at; back++)
        if (!homes[back]) join(back, field);
    }
  }

  const real = new Set(fields.filter(isReal));
  const placed = homes.flatMap((home, at) => (real.has(home!) ? [at] : []));
  let next = 0;
  for (let at = 0; at < night.length && placed.length > 0; at++) {
    if (placed[next] === at) {
      next++;
      continue;
    }
    yield;
    const around = placed
      .slice(Math.max(0, next - 1), next + 1)
      .sort((a, b) => Math.abs(a - at) - Math.abs(b - at))
      .map((neighbour) => homes[neighbour]!);
    if (!around.some((field) => join(at, field)))
      around[0]!.strays.push(night[at]!);
  }
  return [...real];
}
