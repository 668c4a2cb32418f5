import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  type ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAction } from '../../hooks/useAction';
import { useStored } from '../../hooks/useRuntime';
import { space, themedStyles, touch, usePalette } from '../../theme';
import { ProblemCallout } from '../feedback/Callout';
import { Toast } from '../feedback/Toast';
import { FormScroller } from './FormScroller';
import { PageHeader, type HeaderProps } from './PageHeader';
import { Pile } from './Stacks';

type Props = HeaderProps & {
  /** Stays in view under the title. */
  tools?: ReactNode;
  /** Sits inside the header, and scrolls away, leaving the title. */
  summary?: ReactNode;
  /** The main buttons, kept in thumb reach and above the keyboard. */
  footer?: ReactNode;
  problem?: string;
  /** The child is a `LongList`, which scrolls itself. */
  list?: boolean;
  /** Scrolls up as this turns true, to bring a field's error into view. */
  showTopWhen?: boolean;
  onPull?(): Promise<void>;
  children: ReactNode;
};

const DRAFT_UNSAVED =
  'Your last changes are not saved. The phone may be full: free some space and keep Goline open.';

/** The frame of every screen. */
export function Page({
  tools,
  summary,
  footer,
  problem,
  list,
  showTopWhen,
  onPull,
  children,
  ...heading
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const pull = useAction();
  const unsaved = useStored(state => state.status.draftUnsaved);
  const trouble = problem ?? (unsaved ? DRAFT_UNSAVED : undefined);
  const hasFoot = Boolean(footer || trouble);
  const header = (
    <PageHeader {...heading} scrolls={Boolean(summary)}>
      {summary ?? tools}
    </PageHeader>
  );
  const { ground } = heading;
  const [pastTitle, setPastTitle] = useState(false);
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (showTopWhen) scroller.current?.scrollTo({ y: 0 });
  }, [showTopWhen]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.page,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <StatusBar
        barStyle={ground || palette.dark ? 'light-content' : 'dark-content'}
      />
      <View
        style={{
          height: insets.top,
          backgroundColor: ground ? palette[ground][0] : palette.surface,
        }}
      />
      {!summary && header}
      <View style={styles.page}>
        {list ? (
          children
        ) : (
          <FormScroller
            ref={scroller}
            onScroll={event =>
              setPastTitle(
                Boolean(summary) &&
                  event.nativeEvent.contentOffset.y > 2 * touch.glove,
              )
            }
            refreshControl={
              onPull && (
                <RefreshControl
                  refreshing={pull.busy}
                  onRefresh={() => pull.run(onPull)}
                />
              )
            }
          >
            {!!summary && header}
            <Pile gap="lg" style={styles.body}>
              {children}
            </Pile>
          </FormScroller>
        )}
        {pastTitle && !heading.first && (
          <View style={styles.pinned}>
            <PageHeader {...heading} scrolls={false} />
          </View>
        )}
        <Toast />
      </View>
      <View style={[hasFoot && styles.foot, { paddingBottom: insets.bottom }]}>
        {hasFoot && (
          <Pile gap="sm" style={styles.footContent}>
            <ProblemCallout problem={trouble} />
            {footer}
          </Pile>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  pinned: { position: 'absolute', top: 0, left: 0, right: 0 },
  body: { padding: space.lg },
  foot: {
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  footContent: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
