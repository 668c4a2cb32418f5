import type { ReactElement } from 'react';

import { BigButton } from '../../../shared/components/buttons/BigButton';
import { ProblemCallout } from '../../../shared/components/feedback/Callout';
import { Gauge } from '../../../shared/components/feedback/Gauge';
import { Line, Pile } from '../../../shared/components/layout/Stacks';
import { Glyph } from '../../../shared/components/typography/Glyph';
import { Txt } from '../../../shared/components/typography/Txt';
import { BrandFrame } from '../components/BrandFrame';
import { useFirstDownloadViewModel } from '../viewmodels/useFirstDownloadViewModel';

export function FirstDownloadScreen(): ReactElement {
  const { steps, problem, busy, retry, changeAccount } =
    useFirstDownloadViewModel();
  return (
    <BrandFrame>
      <Txt as="title" role="heading">
        Getting you ready
      </Txt>
      <Txt ink="soft">After this download, Goline works with no signal.</Txt>
      <Gauge
        label="First download"
        done={steps.filter(step => step.done).length}
        total={steps.length}
      />
      {!!problem && (
        <>
          <ProblemCallout problem={problem} />
          <BigButton
            label="Try again"
            icon="refresh"
            busy={busy}
            onPress={retry}
          />
          <BigButton
            look="plain"
            label="Sign in again"
            onPress={changeAccount}
          />
        </>
      )}
      <Pile gap="sm">
        {steps.map(({ title, done }) => (
          <Line key={title}>
            <Glyph
              name={done ? 'check-circle' : 'circle-outline'}
              ink={done ? 'good' : 'soft'}
            />
            <Pile fill>
              <Txt>{title}</Txt>
            </Pile>
            <Txt as="small" ink="soft">
              {done ? 'Done' : 'Waiting'}
            </Txt>
          </Line>
        ))}
      </Pile>
    </BrandFrame>
  );
}
