import { useState, type ReactElement } from 'react';

import { chooseTheme } from '../../../data/commands/preferences';
import {
  selectRoles,
  selectSession,
  selectThemeChoice,
} from '../../../data/selectors/session';
import type { ThemeChoice } from '../../../data/tables';
import { ROLE_WORDS } from '../../../domain/wording';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { NavRow } from '../../../shared/components/buttons/NavRow';
import { RadioRows } from '../../../shared/components/forms/RadioRows';
import { Facts } from '../../../shared/components/layout/Facts';
import { Page } from '../../../shared/components/layout/Page';
import { Panel } from '../../../shared/components/layout/Panel';
import { Txt } from '../../../shared/components/typography/Txt';
import { useAction } from '../../../shared/hooks/useAction';
import { useRuntime, useStored } from '../../../shared/hooks/useRuntime';
import type { ScreenProps } from '../../../shared/routes';
import { SignOutPrompt } from '../components/SignOutPrompt';

const THEMES: Record<ThemeChoice, string> = {
  system: 'Follow the phone',
  light: 'Light, for sun',
  dark: 'Dark, for night shift',
};

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { phone, ports } = useRuntime();
  const { run, problem } = useAction();
  const session = useStored(selectSession);
  const roles = useStored(selectRoles);
  const theme = useStored(selectThemeChoice);
  const [leaving, setLeaving] = useState(false);

  return (
    <Page
      title="Settings"
      subtitle={`Goline ${ports.deviceInfo.appVersion}`}
      problem={problem}
    >
      <Panel title="Profile">
        <Txt as="heading">{session?.user.name}</Txt>
        <Facts
          facts={{
            Company: session?.companyId.toUpperCase(),
            Role: roles.map(role => ROLE_WORDS[role]).join(', ') || 'None',
            'E-mail': session?.email,
          }}
        />
        <BigButton
          look="plain"
          icon="logout"
          label="Sign out"
          onPress={() => setLeaving(true)}
        />
      </Panel>
      <Panel>
        <NavRow
          icon="sync"
          title="Sync queue"
          detail="What is waiting to go"
          onPress={() => navigation.navigate('Queue')}
        />
        <NavRow
          icon="bug-outline"
          title="Report issue"
          detail="Something wrong with the app"
          onPress={() => navigation.navigate('ReportIssue')}
        />
      </Panel>
      <Panel title="Theme">
        <RadioRows
          label="Theme"
          words={THEMES}
          value={theme}
          onChange={choice => run(() => chooseTheme(phone, choice))}
        />
      </Panel>
      <Panel title="What Goline collects">
        <Txt>
          Your name and e-mail, the records and photos that you make and, if you
          allow it, where you were for a prestart or a defect. It never tracks
          you in the background. Issue and crash reports add the phone’s model
          and the app’s version. All of it goes to your company, encrypted in
          transit.
        </Txt>
      </Panel>
      {leaving && <SignOutPrompt onCancel={() => setLeaving(false)} />}
    </Page>
  );
}
