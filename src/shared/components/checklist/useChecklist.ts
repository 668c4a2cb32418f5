import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type RefObject } from 'react';

import type { State } from '../../../data/store/state';
import { nextItem, sectionsOf, type Section } from '../../../domain/checklist';
import type { TemplateItem } from '../../../domain/records/template';
import type { DraftHandle } from '../../hooks/useDraft';

export type ChecklistRow = { section: Section } | { index: number };

/** A draft's items as a list by section, and the ways of moving about in it. */
export type Checklist = {
  rows: ChecklistRow[];
  sections: Section[];
  list: RefObject<FlashListRef<ChecklistRow> | null>;
  /** Undefined once the draft has gone. */
  countDone(state: State, section: Section): number | undefined;
  showItem(index: number, animated?: boolean): void;
  showSection(section: Section): void;
  showTop(): void;
  showEnd(): void;
  /** The next item that is not done or, after the last, the end. */
  showNext(after?: number): number | undefined;
};

/** `isDone` must be the same function on every render. */
export function useChecklist<Row>(
  handle: DraftHandle<Row>,
  items: readonly TemplateItem[] | undefined,
  isDone: (draft: Row, index: number) => boolean,
): Checklist {
  const list = useRef<FlashListRef<ChecklistRow>>(null);
  return useMemo(() => {
    const sections = sectionsOf(items ?? []);
    const rows = sections.flatMap((section): ChecklistRow[] => [
      { section },
      ...section.indexes.map(index => ({ index })),
    ]);
    const showEnd = (): void => list.current?.scrollToEnd({ animated: true });
    function showItem(item: number, animated = true): void {
      const index = rows.findIndex(row => 'index' in row && row.index === item);
      const tall =
        (list.current?.getLayout(index)?.height ?? 0) >
        (list.current?.getWindowSize().height ?? 0);
      void list.current?.scrollToIndex({
        index,
        viewPosition: tall ? 0 : 0.5,
        animated,
      });
    }

    return {
      rows,
      sections,
      list,
      showTop: () => list.current?.scrollToTop(),
      showEnd,
      showItem,
      countDone(state, section) {
        const draft = handle.select(state);
        return draft === undefined
          ? undefined
          : section.indexes.filter(index => isDone(draft, index)).length;
      },
      showSection: section =>
        void list.current?.scrollToIndex({
          index: rows.findIndex(
            row => 'section' in row && row.section === section,
          ),
        }),
      showNext(after) {
        const draft = handle.current();
        if (draft === undefined) return undefined;
        const next = nextItem(sections, index => !isDone(draft, index), after);
        if (next === undefined) showEnd();
        else showItem(next);
        return next;
      },
    };
  }, [handle, items, isDone]);
}
