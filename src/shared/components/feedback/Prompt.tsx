import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, type ScrollView, useWindowDimensions } from 'react-native';
import Dialog from 'react-native-dialog';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { corner, space, themedStyles, touch } from '../../theme';
import { BigButton, type BigButtonProps } from '../buttons/BigButton';
import { FormScroller } from '../layout/FormScroller';
import { Pile } from '../layout/Stacks';
import { Txt } from '../typography/Txt';
import { ProblemCallout } from './Callout';

type Props = {
  title: string;
  message?: string;
  problem?: string;
  confirm?: BigButtonProps;
  cancelLabel?: string;
  onCancel(): void;
  children?: ReactNode;
};

/** A question in a centred card, open for as long as it is mounted. */
export function Prompt({
  title,
  message,
  problem,
  confirm,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const keyboard = useKeyboardHeight();
  const frame = {
    width: Math.min(width - space.huge, 400),
    maxHeight: (height - keyboard) * 0.85,
    // The library steps round the keyboard only on iOS.
    marginBottom: Platform.OS === 'android' ? keyboard : 0,
  };

  // A choice can add a field below the fold of a small screen.
  const scroller = useRef<ScrollView>(null);
  const contentHeight = useRef(0);
  function showWhatAppeared(_: number, grown: number): void {
    if (contentHeight.current && grown > contentHeight.current + touch.least)
      scroller.current?.scrollToEnd();
    contentHeight.current = grown;
  }

  return (
    <Dialog.Container
      visible
      aria-label={title}
      onRequestClose={onCancel}
      contentStyle={{ ...styles.card, ...frame }}
      blurStyle={styles.ground}
      headerStyle={styles.unusedHeader}
    >
      <FormScroller
        ref={scroller}
        onContentSizeChange={showWhatAppeared}
        onLayout={() => problem && scroller.current?.scrollToEnd()}

        contentContainerStyle={styles.content}
      >
        <Txt as="title" role="heading">
          {title}
        </Txt>
        {!!message && <Txt>{message}</Txt>}
        {children}
      </FormScroller>
      <Pile gap="sm" style={styles.buttons}>
        <ProblemCallout problem={problem} />
        {confirm && <BigButton {...confirm} />}
        {!keyboard && (
          <BigButton look="plain" label={cancelLabel} onPress={onCancel} />
        )}
      </Pile>
    </Dialog.Container>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    minWidth: 0,
    margin: 0,
    padding: 0,
    borderRadius: corner.xl,
    borderWidth: 1,
    borderColor: palette.dark ? palette.outline : palette.border,
    backgroundColor: palette.surface,
  },
  ground: { backgroundColor: palette.surface },
  unusedHeader: { margin: 0 },
  content: { padding: space.xl, paddingBottom: 0, gap: space.md },
  buttons: { padding: space.xl, paddingTop: space.md },
}));
