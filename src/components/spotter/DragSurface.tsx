/** Covers the markers during Align, and reports sideways drags. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

interface DragSurfaceProps {
  degPerPoint: number;
  onDrag: (rightDeg: number) => void;
}

function DragSurface({ degPerPoint, onDrag }: DragSurfaceProps) {
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onUpdate: ({ changeX }) => onDrag(changeX * degPerPoint),
  });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

export default memo(DragSurface);
