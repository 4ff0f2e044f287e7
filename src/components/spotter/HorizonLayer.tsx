/** What rides on the horizon: the center mark, its brackets and, with no camera picture, a dusk sky and water. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { palette } from '../../theme';
import type { Horizon } from '../../types/placement';
import Bracket, { type BracketProps } from './Bracket';

interface HorizonLayerProps extends Omit<BracketProps, 'side'> {
  horizon: Pick<SharedValue<Horizon>, 'get'>;
  gradient: boolean;
  brackets: boolean;
}

function HorizonLayer({
  horizon,
  gradient,
  brackets,
  ...bracket
}: HorizonLayerProps) {
  const tilt = useAnimatedStyle(() => {
    const { drop, rollDeg } = horizon.get();
    return {
      transform: [
        { rotate: `${(-rollDeg).toFixed(2)}deg` },
        { translateY: drop },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.layer, tilt]}>
      {gradient && (
        <Svg
          testID="gradient-horizon"
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}
        >
          <Defs>
            <LinearGradient id="dusk" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={palette.page} />
              <Stop offset="0.499" stopColor={palette.duskGlow} />
              <Stop offset="0.501" stopColor={palette.duskWater} />
              <Stop offset="1" stopColor={palette.page} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#dusk)" />
        </Svg>
      )}
      <View style={styles.centerMark} />
      {brackets && <Bracket side="left" {...bracket} />}
      {brackets && <Bracket side="right" {...bracket} />}
    </Animated.View>
  );
}

export default memo(HorizonLayer);

const styles = StyleSheet.create({
  // Wider than the view, so that a roll shows no corner.
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '-60%',
    right: '-60%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  centerMark: {
    width: 12,
    height: 12,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderColor: palette.text,
    transform: [{ translateY: 26 }, { rotate: '45deg' }],
  },
});
