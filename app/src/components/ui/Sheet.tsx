import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { confirmDiscard } from '@/components/feedback/confirm';
import { InvalidFields, useErrorsInView } from '@/components/layout/errors-in-view';
import { Layer } from '@/components/layout/Layer';
import { acceptPress } from '@/device/double-tap';
import { colors, radii, sizes, space } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { SnapPointFollower } from './SnapPointFollower';
import { Text } from './Text';

const SLIDE = { duration: 220 };
const HANDLE_HEIGHT = 20;
/** With less room than this for each step of the text size, pinned actions would hide the content. */
const ROOM_TO_PIN = 380;

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Pinned under the title, such as a search bar. */
  header?: ReactNode;
  /** Pinned actions. */
  footer?: ReactNode;
  /** Takes the full height, instead of the height of its content. */
  tall?: boolean;
  /** Asks before the user closes it. */
  dirty?: boolean;
  /** Runs once it has slid in. Focus an input here: `autoFocus` fires while it is off screen. */
  onOpened?: () => void;
  children: ReactNode;
}

/** A bottom sheet. Its content mounts on opening, so drafts held there start fresh each time. */
export function Sheet({ open, ...props }: SheetProps) {
  return open ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, dirty, ...props }: Omit<SheetProps, 'open'>) {
  const sheet = useRef<BottomSheet>(null);
  const closing = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(closing.current), []);

  const dismiss = async () => {
    if (dirty && !(await confirmDiscard())) return;
    sheet.current?.close();
    // The sheet reports nothing when it is closed before it has finished opening.
    closing.current ??= setTimeout(onClose, SLIDE.duration);
  };
  const onSwipedAway = () => {
    if (closing.current === undefined) onClose();
  };

  return (
    <Layer label={props.title} onRequestClose={() => void dismiss()}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => acceptPress(event) && void dismiss()}
        style={StyleSheet.absoluteFill}
      />
      <Panel
        {...props}
        sheetRef={sheet}
        swipeable={!dirty}
        onDismiss={() => void dismiss()}
        onSwipedAway={onSwipedAway}
      />
    </Layer>
  );
}

interface PanelProps extends Omit<SheetProps, 'open' | 'onClose' | 'dirty'> {
  sheetRef: Ref<BottomSheet>;
  swipeable: boolean;
  onDismiss: () => void;
  onSwipedAway: () => void;
}

function Panel({ sheetRef, title, subtitle, header, footer, tall, children, ...on }: PanelProps) {
  useEffect(() => Keyboard.dismiss(), []);
  const opened = useRef(false);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  const invalidFields = useErrorsInView(scroller, content);
  const insets = useSafeAreaInsets();
  const topInset = insets.top + space.xxl;
  const room = useSafeAreaFrame().height - topInset;
  const { fontScale } = useWindowDimensions();
  const pinned = fontScale > 1 && room / fontScale < ROOM_TO_PIN ? null : footer;

  // The library's own sizing measures one scroll view, and would miss the pinned parts.
  const [top, setTop] = useState(0);
  const [middle, setMiddle] = useState(room / 2);
  const [bottom, setBottom] = useState(0);
  const height = tall ? room : Math.min(room, Math.ceil(HANDLE_HEIGHT + top + middle + bottom));

  return (
    // In a browser this takes the first focus: a control that is still off screen would scroll it.
    <View tabIndex={-1} style={styles.column}>
      <BottomSheet
        ref={sheetRef}
        // By default the sheet is one accessible element, which hides its content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={[height]}
        topInset={topInset}
        enableDynamicSizing={false}
        // Over-drag adds hidden padding, which a browser scrolls into view on focus.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose={on.swipeable}
        keyboardBlurBehavior="restore"
        animationConfigs={SLIDE}
        backgroundComponent={Background}
        handleComponent={Handle}
        onChange={(index) => {
          if (index < 0 || opened.current) return;
          opened.current = true;
          on.onOpened?.();
        }}
        onClose={on.onSwipedAway}
      >
        <SnapPointFollower />
        <View style={styles.top} onLayout={(event) => setTop(event.nativeEvent.layout.height)}>
          <View style={styles.titleRow}>
            <View style={styles.fill}>
              <Text heading={2} variant="h3" style={styles.title} numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="detail" color={colors.secondary} numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon="close" label="Close" variant="gray" onPress={on.onDismiss} />
          </View>
          {header}
        </View>
        <BottomSheetScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(_width: number, needed: number) => setMiddle(needed)}
          style={styles.fill}
          tabIndex={0}
        >
          <View ref={content} style={styles.content}>
            <InvalidFields value={invalidFields}>{children}</InvalidFields>
            {!pinned && footer}
          </View>
        </BottomSheetScrollView>
        <View
          onLayout={(event) => setBottom(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: insets.bottom + (pinned ? space.lg : 0) }]}
        >
          {pinned}
        </View>
      </BottomSheet>
    </View>
  );
}

const Background = () => <View style={styles.background} />;
const Handle = () => <View style={styles.handle} />;

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    pointerEvents: 'box-none',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    backgroundColor: colors.card,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: (HANDLE_HEIGHT - 4) / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.handle,
  },
  fill: { flex: 1 },
  top: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { fontSize: 22, lineHeight: 28 },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.md },
  footer: { gap: space.md, paddingHorizontal: space.xl, paddingTop: space.sm },
});
