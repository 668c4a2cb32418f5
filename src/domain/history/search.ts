import MiniSearch from 'minisearch';

import { foldText, wordsOf } from '../input/text';
import type { AssetComponent } from '../records/asset';
import type { Entry } from './entry';

const side = (word: string): RegExp =>
  new RegExp(
    `\\b(${word[0]}[/\\\\.-]?h([/.]?s)?|${word}[ -]?hand([ -]side)?)\\b`,
    'g',
  );
const LEFT = side('left');
const RIGHT = side('right');

const withSides = (text: string): string =>
  foldText(text).replace(LEFT, 'left').replace(RIGHT, 'right');

/** `O-RING` is found by `o ring` and by `oring`. */
function indexedWords(text: string): string[] {
  return withSides(text)
    .split(/\s+/)
    .flatMap(chunk => {
      const parts = wordsOf(chunk);
      return parts.length > 1 ? [...parts, parts.join('')] : parts;
    });
}

function indexOf(
  entries: readonly Entry[],
  components: readonly AssetComponent[],
): MiniSearch {
  const names = new Map(
    components.map(each => [each.id, `${each.code} ${each.name}`]),
  );
  const index = new MiniSearch({
    fields: ['text'],
    tokenize: indexedWords,
    searchOptions: {
      prefix: true,
      combineWith: 'AND',
      tokenize: typed => wordsOf(withSides(typed)),
    },
  });
  index.addAll(
    entries.map((entry, id) => ({
      id,
      text: [
        entry.title,
        entry.detail,
        entry.text,
        entry.by,
        names.get(entry.componentId ?? ''),
        ...(entry.measured ?? []).map(each => each.text),
      ].join(' '),
    })),
  );
  return index;
}

/** Returns a search that keeps the entries' order, and indexes on first use. */
export function searchOver(
  entries: readonly Entry[],
  components: readonly AssetComponent[],
): (typed: string) => readonly Entry[] {
  let index: MiniSearch | undefined;
  return typed => {
    if (!wordsOf(typed).length) return entries;
    index ??= indexOf(entries, components);
    const found = new Set(index.search(typed).map(result => result.id));
    return entries.filter((_, id) => found.has(id));
  };
}

/** A component's defects, with the jobs and sheets that they were raised on. */
export function aboutComponent(
  entries: readonly Entry[],
  componentId: string,
): (entry: Entry) => boolean {
  const ids = new Set(
    entries
      .filter(entry => entry.componentId === componentId)
      .flatMap(entry => [entry.id, entry.jobId, entry.sheetId]),
  );
  return entry => ids.has(entry.id);
}
