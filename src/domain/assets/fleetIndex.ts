import { wordsOf } from '../input/text';
import type { Asset } from '../records/asset';

type FleetKeys = {
  /** `DT-012` as `dt012`, so that half a number matches. */
  padded: string;
  /** `DT-012` as `dt12`. */
  bare: string;
};

/** Assets in fleet-number order, with what searches compare. */
export type FleetIndex = (FleetKeys & { asset: Asset; text: string })[];

export function fleetKeys(typed: string): FleetKeys {
  const words = wordsOf(typed);
  return {
    padded: words.join(''),
    bare: words.map(word => word.replace(/(^|\D)0+(?=\d)/g, '$1')).join(''),
  };
}

/** Each word after a space, and again in parts: `wa500` is found by `500`. */
function searchableText(words: readonly string[]): string {
  const whole = ` ${words.join(' ')}`;
  return whole + whole.replace(/\d+/g, ' $& ');
}

export function indexFleet(assets: readonly Asset[]): FleetIndex {
  return assets
    .map(asset => {
      const { padded, bare } = fleetKeys(asset.fleetNo);
      return {
        asset,
        padded,
        bare,
        text: searchableText([padded, bare, ...wordsOf(asset.name)]),
        order: bare.replace(/\d+/g, digits => digits.padStart(12, '0')),
      };
    })
    .sort((a, b) => (a.order < b.order ? -1 : Number(a.order > b.order)));
}

/** An exact fleet number first, then recent machines, then the closest. */
export function searchFleet(
  index: FleetIndex,
  typed: string,
  recentIds: readonly string[],
): Asset[] {
  const { padded, bare } = fleetKeys(typed);
  const words = wordsOf(typed).map(word => ` ${word}`);
  const exact: Asset[] = [];
  const recent: Asset[] = [];
  const byNumber: Asset[] = [];
  const byName: Asset[] = [];

  for (const each of index) {
    const numberMatches =
      each.bare.includes(bare) || each.padded.includes(padded);
    if (!numberMatches && !words.every(word => each.text.includes(word))) {
      continue;
    }
    if (bare && each.bare === bare) exact.push(each.asset);
    else if (recentIds.includes(each.asset.id)) recent.push(each.asset);
    else (numberMatches ? byNumber : byName).push(each.asset);
  }
  recent.sort((a, b) => recentIds.indexOf(a.id) - recentIds.indexOf(b.id));
  return exact.concat(recent, byNumber, byName);
}
