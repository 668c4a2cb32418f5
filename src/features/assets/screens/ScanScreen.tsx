import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LONGEST_CODE } from '../../../domain/assets/assetCode';
import { clipText } from '../../../domain/input/text';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { TextBox } from '../../../shared/components/forms/TextBox';
import { CameraRoom } from '../../../shared/components/photos/CameraRoom';
import { usePorts } from '../../../shared/hooks/useRuntime';
import type { ScreenProps } from '../../../shared/routes';
import { corner, themedStyles } from '../../../shared/theme';
import { OpenShiftPrompt } from '../components/OpenShiftPrompt';
import { useMachineChoice } from '../viewmodels/useMachineChoice';

export function ScanScreen({
  route,
  navigation,
}: ScreenProps<'Scan'>): ReactElement {
  const styles = useStyles();
  const { camera } = usePorts();
  const { chooseByCode, shiftInTheWay } = useMachineChoice(
    route.params.purpose,
  );
  const scanning = useIsFocused() && !shiftInTheWay;
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const take = (code: string): void => setProblem(chooseByCode(code));

  // A code that is still in view after Cancel or Back is not scanned anew.
  const lastSeen = useRef('');
  function onSeen(code: string): void {
    if (code === lastSeen.current) return;
    lastSeen.current = code;
    setTyped(clipText(code, LONGEST_CODE));
    take(code);
  }

  return (
    <CameraRoom
      title="Scan the machine’s code"
      otherWay="type the code below"
      onClose={navigation.goBack}
      renderView={preview => (
        <>
          {scanning && <camera.Scanner {...preview} onCode={onSeen} />}
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            <View style={styles.target} />
          </View>
        </>
      )}
      renderFooter={() => (
        <>
          <TextBox
            label="Code or fleet number"
            icon="keyboard-outline"
            value={typed}
            onChange={setTyped}
            max={LONGEST_CODE}
            problem={problem}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={() => take(typed)}
          />
          <BigButton label="Find machine" onPress={() => take(typed)} />
          {shiftInTheWay && <OpenShiftPrompt {...shiftInTheWay} />}
        </>
      )}
    />
  );
}

const useStyles = themedStyles(palette => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  target: {
    width: 220,
    height: 220,
    maxHeight: '90%',
    borderRadius: corner.xl,
    borderWidth: 3,
    borderColor: palette.onFill,
  },
}));
