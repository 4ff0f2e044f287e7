/**
 * A bottom sheet that slides in as it mounts, and out when `open` turns false.
 * Its child is one of the sheet library's scrollables. It is not the library's
 * modal, whose portal can keep a sheet that React has unmounted.
 */
import BottomSheet, {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DOUBLE_TAP_MS, SHEET_SLIDE_MS } from '../../constants/touch';
import useTouchGuard from '../../hooks/common/useTouchGuard';
import { corner, palette, space } from '../../theme';
import Scrim from './Scrim';
import SheetHeader from './SheetHeader';

export interface SheetControls {
  open: boolean;
  /** The user asks for it to close. Keep it stable: a new one remounts the header. */
  onClose: () => void;
}

interface SheetProps extends SheetControls {
  title: string;
  /** Stays under the title while the content scrolls. Keep it stable too. */
  notes?: ReactNode;
  children: ReactNode;
}

const CLOSED = -1;
const SLIDE = { duration: SHEET_SLIDE_MS, easing: Easing.out(Easing.cubic) };
/** Touches return after this long, even if the end of a slide is never reported. */
const SLIDE_TIMEOUT_MS = 3000;

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

/** The padding for a sheet's content, clear of the home bar. */
export function useSheetPadding() {
  return {
    paddingHorizontal: space.sheet,
    paddingBottom: useSafeAreaInsets().bottom + space.lg,
  };
}

export default function Sheet({
  title,
  notes,
  open,
  onClose,
  children,
}: SheetProps) {
  const sheet = useRef<BottomSheet>(null);
  const { block } = useTouchGuard();
  const [arrived, setArrived] = useState(false);
  const sliding = !arrived || !open;

  // Whatever opened the sheet may be tapped twice.
  useLayoutEffect(() => block(DOUBLE_TAP_MS), [block]);
  useLayoutEffect(
    () => (sliding ? block(SLIDE_TIMEOUT_MS) : undefined),
    [sliding, block],
  );
  useLayoutEffect(() => {
    if (!open) {
      sheet.current?.forceClose();
    }
  }, [open]);

  const header = useCallback(
    () => <SheetHeader title={title} notes={notes} onClose={onClose} />,
    [title, notes, onClose],
  );
  const scrim = useCallback(
    (props: BottomSheetBackdropProps) => <Scrim {...props} onPress={onClose} />,
    [onClose],
  );
  const onSlideStart = useCallback(
    (_from: number, to: number) => to === CLOSED && onClose(),
    [onClose],
  );
  const onSlideEnd = useCallback(() => setArrived(true), []);

  return (
    <BottomSheet
      ref={sheet}
      enablePanDownToClose
      animationConfigs={SLIDE}
      onAnimate={onSlideStart}
      onChange={onSlideEnd}
      topInset={useSafeAreaInsets().top + space.xl}
      handleComponent={header}
      backdropComponent={scrim}
      backgroundComponent={Background}
      // By default the whole sheet is one slider to a screen reader.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: palette.card,
    pointerEvents: 'none',
  },
});
