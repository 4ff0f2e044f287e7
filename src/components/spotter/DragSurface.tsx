/** Covers the markers during Align, and reports sideways drags. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

interface DragSurfaceProps {
  degPerPoint: number;
  onDrag: (rightDeg: number) => void;
}

const SLOP = 6;

function DragSurface({ degPerPoint, onDrag }: DragSurfaceProps) {
  const pan = usePanGesture({
    disableReanimated: true,
    // A stray touch would count as an Align, and shrink the doubt.
    activeOffsetX: [-SLOP, SLOP],
    onUpdate: ({ changeX }) => onDrag(changeX * degPerPoint),
  });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

export default memo(DragSurface);
