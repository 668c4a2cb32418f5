import type { ReactElement } from 'react';

import { latestStop, minutesOf } from '../../../domain/jobs/timeLog';
import { sayMinutes, sayMoment } from '../../../domain/wording';
import { useTimerToggle } from '../../hooks/useTimerToggle';
import { BigButton } from '../buttons/BigButton';
import { Prompt } from '../feedback/Prompt';
import { MomentField } from '../forms/MomentField';
import { Facts } from '../layout/Facts';

/** Starts or stops a job's timer, asking when work stopped if the clock cannot say. */
export function TimerButton({ jobId }: { jobId: string }): ReactElement {
  const { running, problem, asking, stoppedAt, setStoppedAt, toggle, cancel } =
    useTimerToggle(jobId);
  return (
    <>
      <BigButton
        grow
        look={running ? 'plain' : 'main'}
        icon={running ? 'stop' : 'play'}
        label={running ? 'Stop timer' : 'Start timer'}
        onPress={toggle}
      />
      {!!problem && !asking && (
        <Prompt
          title="Timer"
          problem={problem}
          cancelLabel="Close"
          onCancel={cancel}
        />
      )}
      {asking && (
        <Prompt
          title="When did work stop?"
          message={`The timer was started ${sayMoment(asking.startAt)}. It has run past 12 hours, or the phone’s clock has changed.`}
          problem={problem}
          confirm={{ label: 'Save time', onPress: toggle }}
          onCancel={cancel}
        >
          <MomentField
            label="Work stopped"
            value={stoppedAt ?? asking.startAt}
            latest={latestStop(asking)}
            onChange={setStoppedAt}
          />
          <Facts
            facts={{
              Length:
                stoppedAt === undefined
                  ? '–'
                  : sayMinutes(
                      Math.max(0, minutesOf({ ...asking, endAt: stoppedAt })),
                    ),
            }}
          />
        </Prompt>
      )}
    </>
  );
}
