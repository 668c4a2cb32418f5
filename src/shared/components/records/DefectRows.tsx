import { useState, type ReactElement } from 'react';

import { entryOf, type Entry } from '../../../domain/history/entry';
import type { Defect } from '../../../domain/records/defect';
import { DEFECT_STATUS_WORDS, sayAll, sayDate } from '../../../domain/wording';
import { useRoutes } from '../../routes';
import { LinkButton } from '../buttons/LinkButton';
import { NavRow } from '../buttons/NavRow';
import { SEVERITY_LOOKS } from './statuses';

type Props = {
  assetId: string;
  defects: readonly (Defect | Entry)[];
  /** How many show before "Show more". */
  first?: number;
};

/** Each row opens its defect. */
export function DefectRows({
  assetId,
  defects,
  first = 10,
}: Props): ReactElement {
  const routes = useRoutes();
  const [shown, setShown] = useState(first);
  return (
    <>
      {defects.slice(0, shown).map(defect => {
        const entry =
          'kind' in defect
            ? defect
            : entryOf({ kind: 'defect', record: defect });
        const { icon, tone, label } = SEVERITY_LOOKS[entry.severity ?? 'low'];
        return (
          <NavRow
            key={entry.id}
            icon={icon}
            tone={entry.status === 'closed' ? 'neutral' : tone}
            title={entry.title}
            detail={sayAll(
              label,
              entry.status && DEFECT_STATUS_WORDS[entry.status],
              sayDate(entry.at),
            )}
            onPress={() =>
              routes.push('Record', { assetId, kind: 'defect', id: entry.id })
            }
          />
        );
      })}
      {defects.length > shown && (
        <LinkButton
          label={`Show ${defects.length - shown} more`}
          onPress={() => setShown(Infinity)}
        />
      )}
    </>
  );
}
