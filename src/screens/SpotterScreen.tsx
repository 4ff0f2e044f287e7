/** The Spotter tab. It holds what outlasts a visit; the camera and sensors run only while it shows. */
import { StyleSheet, View } from 'react-native';
import useIsShowing from '../hooks/common/useIsShowing';
import useLayoutSize from '../hooks/common/useLayoutSize';
import useEngine from '../hooks/spotter/useEngine';
import LiveSpotter from './LiveSpotter';

export default function SpotterScreen() {
  const showing = useIsShowing();
  const [view, onLayout] = useLayoutSize();
  const engine = useEngine(showing);

  return (
    <View testID="spotter" onLayout={onLayout} style={styles.screen}>
      {showing && view && <LiveSpotter view={view} engine={engine} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
