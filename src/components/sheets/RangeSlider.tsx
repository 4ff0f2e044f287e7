/** A two-thumb slider over the whole numbers from 1. To a screen reader it is two sliders. */
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import useLayoutSize from '../../hooks/common/useLayoutSize';
import { clamp } from '../../services/geometry';
import { corner, lifted, palette, TOUCH_TARGET } from '../../theme';

type End = 'low' | 'high';
type Range = Record<End, number>;

interface RangeSliderProps {
  range: Range;
  most: number;
  labels: Record<End, string>;
  onChange: (range: Range) => void;
}

const ENDS = ['low', 'high'] as const;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];
const KNOB = 26;

export default function RangeSlider({
  range,
  most,
  labels,
  onChange,
}: RangeSliderProps) {
  const [size, onLayout] = useLayoutSize();
  const dragged = useRef<End>(null);
  const step =
    ((size?.width ?? TOUCH_TARGET) - TOUCH_TARGET) / Math.max(most - 1, 1);
  const bounds = { low: [1, range.high], high: [range.low, most] } as const;
  const valueAt = (x: number) => 1 + (x - TOUCH_TARGET / 2) / step;
  const endNear = (x: number) =>
    valueAt(x) < (range.low + range.high) / 2 ? 'low' : 'high';

  function move(end: End, to: number) {
    const value = clamp(Math.round(to), bounds[end][0], bounds[end][1]);
    if (value !== range[end]) {
      onChange({ ...range, [end]: value });
    }
  }

  const pan = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-4, 4],
    onBegin({ x }) {
      dragged.current = range.low < range.high ? endNear(x) : null;
    },
    onUpdate({ x }) {
      // Thumbs that lie on one another part in whichever way they are dragged.
      if (
        dragged.current ||
        clamp(Math.round(valueAt(x)), 1, most) !== range.low
      ) {
        dragged.current = dragged.current ?? endNear(x);
        move(dragged.current, valueAt(x));
      }
    },
  });
  const tap = useTapGesture({
    disableReanimated: true,
    onActivate: ({ x }) => move(endNear(x), valueAt(x)),
  });

  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)}>
      <View onLayout={onLayout} style={styles.slider}>
        <View style={styles.track}>
          <View
            style={[
              styles.chosen,
              {
                marginLeft: (range.low - 1) * step,
                width: (range.high - range.low) * step,
              },
            ]}
          />
        </View>
        {ENDS.map(end => (
          <View
            key={end}
            accessible
            accessibilityRole="adjustable"
            aria-label={labels[end]}
            aria-valuemin={1}
            aria-valuemax={most}
            aria-valuenow={range[end]}
            aria-valuetext={String(range[end])}
            accessibilityActions={STEPS}
            onAccessibilityAction={({ nativeEvent }) =>
              move(
                end,
                range[end] + (nativeEvent.actionName === 'increment' ? 1 : -1),
              )
            }
            style={[styles.thumb, { left: (range[end] - 1) * step }]}
          >
            <View style={styles.knob} />
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET, justifyContent: 'center' },
  track: {
    marginHorizontal: TOUCH_TARGET / 2,
    borderRadius: corner.round,
    backgroundColor: palette.border,
  },
  chosen: { height: 4, backgroundColor: palette.action },
  thumb: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    ...lifted,
    width: KNOB,
    height: KNOB,
    borderRadius: corner.round,
    borderWidth: 3,
    borderColor: palette.action,
    backgroundColor: palette.text,
  },
});
