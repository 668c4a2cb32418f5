import type { ReactElement } from 'react';

import { Chip, ChipRail } from '../buttons/Chip';

type Props = {
  words: readonly string[];
  text: string;
  onChange(text: string): void;
};

/** Adds a common word to a field, for hands that would rather not type. */
export function QuickWords({ words, text, onChange }: Props): ReactElement {
  function add(word: string): void {
    if (text.toLowerCase().includes(word.toLowerCase())) return;
    onChange(text.trim() ? `${text.trim()}, ${word.toLowerCase()}` : word);
  }
  return (
    <ChipRail>
      {words.map(word => (
        <Chip key={word} label={word} onPress={() => add(word)} />
      ))}
    </ChipRail>
  );
}
