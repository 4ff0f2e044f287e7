/** One of the two marks on the horizon that the house aimed at lies between. */
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../theme';
import type { Stage } from '../../types/placement';

export interface BracketProps {
  side: 'left' | 'right';
  doubt: Pick<SharedValue<{ deg: number }>, 'get'>;
  stage: Stage;
}

const SIZE = { width: 14, height: 44 };
const OUTLINES = { left: 'M11 3H3v38h8', right: 'M3 3h8v38H3' };

export default function Bracket({
  side,
  doubt,
  stage: { width, hfovDeg },
}: BracketProps) {
  const position = useAnimatedStyle(() => {
    const { deg } = doubt.get();
    const points = Math.min((deg / hfovDeg) * width, (width - SIZE.width) / 2);
    return {
      opacity: Math.min(1, deg),
      transform: [{ translateX: side === 'left' ? -points : points }],
    };
  });
  return (
    <Animated.View
      testID={`bracket-${side}`}
      style={[styles.bracket, position]}
    >
      <Svg {...SIZE} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={OUTLINES[side]} stroke={palette.scrim} strokeWidth={5} />
        <Path d={OUTLINES[side]} stroke={palette.text} strokeWidth={2.5} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ bracket: { position: 'absolute' } });
