import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DARK, PaletteContext, space, themedStyles } from '../../theme';
import { SquareButton } from '../buttons/SquareButton';
import { Line, Pile } from '../layout/Stacks';
import { Txt } from '../typography/Txt';

type Props = {
  title: string;
  onClose(): void;
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

/** The black, full-screen frame round a camera view or a photo. */
export function Darkroom({
  title,
  onClose,
  action,
  footer,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <PaletteContext value={DARK}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.room, { paddingTop: top }]}
      >
        <StatusBar barStyle="light-content" />
        <Line gap="md" style={styles.bar}>
          <SquareButton onFill label="Close" icon="close" onPress={onClose} />
          <Pile fill>
            <Txt as="heading" role="heading">
              {title}
            </Txt>
          </Pile>
          {action}
        </Line>
        <View style={styles.stage}>{children}</View>
        <Pile style={[styles.bar, { marginBottom: bottom }]}>{footer}</Pile>
      </KeyboardAvoidingView>
    </PaletteContext>
  );
}

const useStyles = themedStyles(palette => ({
  room: { flex: 1, backgroundColor: palette.black },
  bar: { padding: space.lg },
  stage: { flex: 1, overflow: 'hidden' },
}));
