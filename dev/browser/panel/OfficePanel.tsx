import { useEffect, useState, type ReactElement } from 'react';

import type { OfficeDoc } from '../../../src/ports/office';
import {
  closeDefect,
  holdJob,
  lookAtOffice,
  publishVersion,
  reassignJob,
  type OfficeView,
} from './officeDesk';

const POLL_MS = 3000;

type ActionRowProps = {
  name: string;
  docs: OfficeDoc[];
  labelOf(doc: OfficeDoc): string;
  actions: Record<string, (id: string) => Promise<void>>;
};

function ActionRow({
  name,
  docs,
  labelOf,
  actions,
}: ActionRowProps): ReactElement {
  const [picked, setPicked] = useState('');
  const id = (docs.find(doc => doc.id === picked) ?? docs[0])?.id ?? '';
  return (
    <div className="row">
      <select
        aria-label={name}
        value={id}
        onChange={event => setPicked(event.target.value)}
      >
        {docs.map(doc => (
          <option key={doc.id} value={doc.id}>
            {labelOf(doc)}
          </option>
        ))}
      </select>
      {Object.entries(actions).map(([label, act]) => (
        <button key={label} disabled={!id} onClick={() => act(id)}>
          {label}
        </button>
      ))}
    </div>
  );
}

export function OfficePanel(): ReactElement {
  const [view, setView] = useState<OfficeView>();
  useEffect(() => {
    const look = (): void =>
      void lookAtOffice().then(setView, () => setView(undefined));
    look();
    const polling = setInterval(look, POLL_MS);
    return () => clearInterval(polling);
  }, []);
  if (!view) return <section>Waiting for the emulators…</section>;

  return (
    <>
      <section>
        <h2>Act as the office</h2>
        <ActionRow
          name="Defect"
          docs={view.defects}
          labelOf={doc => `${doc.assetId}, ${doc.severity}: ${doc.description}`}
          actions={{ 'Close defect': closeDefect }}
        />
        <ActionRow
          name="Job"
          docs={view.jobs}
          labelOf={doc =>
            `${doc.assetId} ${doc.type} (${doc.status}, ${doc.percentComplete}%, ${doc.assignedTo})`
          }
          actions={{ 'Put on hold': holdJob, Reassign: reassignJob }}
        />
        <ActionRow
          name="Template"
          docs={view.templates}
          labelOf={doc => `${doc.id}, version ${doc.version}`}
          actions={{ 'Publish new version': publishVersion }}
        />
      </section>
      <section>
        <h2>The office has received</h2>
        {!view.received.length && <p>Nothing from a phone yet.</p>}
        {view.received.map(({ collection, ...doc }) => (
          <details key={doc.id}>
            <summary>
              {new Date(Number(doc.syncedAt)).toLocaleTimeString()}{' '}
              <b>{String(collection)}</b>{' '}
              {[doc.assetId, doc.status, doc.authorName]
                .filter(Boolean)
                .join(', ')}
            </summary>
            {typeof doc.remoteUrl === 'string' && (
              <img alt="As received" src={doc.remoteUrl} height={160} />
            )}
            <pre>{JSON.stringify(doc, null, 2)}</pre>
          </details>
        ))}
      </section>
    </>
  );
}
