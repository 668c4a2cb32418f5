import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { addPhoto } from '../../../data/commands/photos';
import { ONLY } from '../../../data/store/table';
import { drafts } from '../../../data/tables';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { Line, Pile } from '../../../shared/components/layout/Stacks';
import { Txt } from '../../../shared/components/typography/Txt';
import { useAction } from '../../../shared/hooks/useAction';
import { useDesk } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';
import { space, themedStyles } from '../../../shared/theme';

/** Sits under every screen while the user finds the one to show in a report. */
export function CaptureBar(): ReactElement {
  const styles = useStyles();
  const desk = useDesk();
  const routes = useRoutes();
  const { bottom } = useSafeAreaInsets();
  const { run, problem } = useAction();

  function finish(): void {
    desk.setStatus({ capturing: false });
    routes.navigate('ReportIssue');
  }
  const capture = (): void =>
    run(async () => {
      await addPhoto(
        desk,
        drafts.issue,
        ONLY,
        await desk.ports.takeScreenshot(),
      );
      finish();
    });

  return (
    <Pile gap="sm" style={[styles.bar, { paddingBottom: bottom + space.md }]}>
      <Txt as="tag" ink={problem ? 'bad' : 'text'} role="status">
        {problem ?? 'Go to the screen with the issue, then tap Capture.'}
      </Txt>
      <Line wrap>
        <BigButton grow look="plain" label="Cancel" onPress={finish} />
        <BigButton
          grow
          icon="cellphone-screenshot"
          label="Capture"
          onPress={capture}
        />
      </Line>
    </Pile>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    padding: space.md,
    borderTopWidth: 2,
    borderColor: palette.tones.accent.strip,
    backgroundColor: palette.tones.accent.ground,
  },
}));
