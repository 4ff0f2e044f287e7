/** Dims what lies behind a sheet, and closes the sheet when tapped. */
import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { palette } from '../../theme';
import Tappable from '../common/Tappable';

interface ScrimProps extends BottomSheetBackdropProps {
  onPress: () => void;
}

export default function Scrim({ animatedIndex, style, onPress }: ScrimProps) {
  // The index runs from -1, closed, to 0, open.
  const fade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View style={[style, styles.scrim, fade]}>
      <Tappable label="Dismiss" onPress={onPress} style={styles.target} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  target: { flex: 1 },
});
