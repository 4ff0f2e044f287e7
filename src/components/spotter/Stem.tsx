/** The line from a pill to its house's spot on the horizon. */
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { corner, palette } from '../../theme';
import type { ShownMarker } from '../../types/spotter';

interface StemProps extends Pick<ShownMarker, 'place' | 'named'> {
  id: string;
  pillHeight: number;
}

/** The line is drawn at this length and then scaled, which needs no layout. */
const DRAWN_LENGTH = 100;
const THICKNESS = 2;
const FOOT = 8;

function Stem({ id, place, named, pillHeight }: StemProps) {
  const line = useAnimatedStyle(() => {
    const { x, y, top } = place.get();
    const length = y - top - pillHeight / 2;
    return {
      transform: [
        { translateX: x },
        { translateY: y - length / 2 },
        { scaleY: length / DRAWN_LENGTH },
      ],
    };
  });
  const foot = useAnimatedStyle(() => {
    const { x, y } = place.get();
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <>
      <Animated.View style={[styles.line, named && styles.named, line]} />
      <Animated.View
        testID={`spot-${id}`}
        style={[styles.foot, named && styles.named, foot]}
      />
    </>
  );
}

export default memo(Stem);

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: -DRAWN_LENGTH / 2,
    left: -THICKNESS / 2,
    width: THICKNESS,
    height: DRAWN_LENGTH,
    borderRightWidth: 0.5,
    borderColor: palette.scrim,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
  foot: {
    position: 'absolute',
    top: -FOOT / 2,
    left: -FOOT / 2,
    width: FOOT,
    height: FOOT,
    borderRadius: corner.round,
    borderWidth: 1.5,
    borderColor: palette.page,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
  named: { backgroundColor: palette.action },
});
