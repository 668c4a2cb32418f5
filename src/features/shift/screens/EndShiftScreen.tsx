import type { ReactElement } from 'react';

import { sayMoment, saySmu } from '../../../domain/wording';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { LinkButton } from '../../../shared/components/buttons/LinkButton';
import { NumberBox } from '../../../shared/components/forms/NumberBox';
import { Facts } from '../../../shared/components/layout/Facts';
import { Page } from '../../../shared/components/layout/Page';
import { Panel } from '../../../shared/components/layout/Panel';
import { Txt } from '../../../shared/components/typography/Txt';
import { useLastKnown } from '../../../shared/hooks/useLastKnown';
import { useRoutes, type ScreenProps } from '../../../shared/routes';
import { NoShift } from '../components/NoShift';
import { useEndShiftViewModel } from '../viewmodels/useEndShiftViewModel';
import { useOpenShift, type OpenShift } from '../viewmodels/useOpenShift';

type Props = OpenShift & { nextAssetId?: string };

function EndShiftForm({
  shift,
  fleetNo,
  assetName,
  nextAssetId,
}: Props): ReactElement {
  const routes = useRoutes();
  const { smu, hours, range, hoursRun, busy, problem, submit } =
    useEndShiftViewModel(shift, nextAssetId);
  return (
    <Page
      title="End shift"
      subtitle={assetName}
      badge={fleetNo}
      problem={problem}
      footer={
        <BigButton
          label="End shift"
          icon="flag-checkered"
          busy={busy}
          onPress={submit}
        />
      }
    >
      {hours && (
        <Panel title="How long did it really run?">
          <Txt>{`It started ${sayMoment(shift.startAt)}. By this phone’s clock that is over 16 hours ago, or still to come.`}</Txt>
          <NumberBox label="Length of the shift" unit="h" {...hours} />
        </Panel>
      )}
      <Panel title="Hour meter">
        <NumberBox
          large
          label="Finish SMU"
          unit="h"
          autoFocus={!hours}
          onSubmitEditing={submit}
          {...smu}
        />
        <Facts
          facts={{
            'Start SMU': saySmu(shift.startSmu),
            'Hours run': hoursRun ?? '–',
            Allowed: range,
          }}
        />
      </Panel>
      <LinkButton
        icon="pencil-outline"
        label="Start SMU is wrong"
        onPress={() => routes.navigate('CorrectStart')}
      />
    </Page>
  );
}

export function EndShiftScreen({
  route,
}: ScreenProps<'EndShift'>): ReactElement {
  const open = useLastKnown(useOpenShift());
  return open ? <EndShiftForm {...open} {...route.params} /> : <NoShift />;
}
