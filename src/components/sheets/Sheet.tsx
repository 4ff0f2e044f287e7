/** A bottom sheet that opens as it mounts. Its child is one of the sheet library's scrollables. */
import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, palette, space } from '../../theme';
import SheetHeader from './SheetHeader';

interface SheetProps {
  title: string;
  onClosed: () => void;
  children: ReactNode;
}

function Scrim(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.5}
      accessibilityLabel="Dismiss"
    />
  );
}

function Ground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.ground]} />;
}

/** The padding for a sheet's content, clear of the home bar. */
export function useSheetPadding() {
  return {
    paddingHorizontal: space.sheet,
    paddingBottom: useSafeAreaInsets().bottom + space.lg,
  };
}

export default function Sheet({ title, onClosed, children }: SheetProps) {
  const modal = useRef<BottomSheetModal>(null);
  const header = useCallback(() => <SheetHeader title={title} />, [title]);

  useEffect(() => {
    modal.current?.present();
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={onClosed}
      stackBehavior="push"
      topInset={useSafeAreaInsets().top + space.xl}
      handleComponent={header}
      backdropComponent={Scrim}
      backgroundComponent={Ground}
      // By default the whole sheet is one slider to a screen reader.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      {children}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  ground: {
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: palette.card,
    pointerEvents: 'none',
  },
});
