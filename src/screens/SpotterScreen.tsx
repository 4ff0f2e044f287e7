/** The Spotter tab. It holds what outlasts a visit; the camera and sensors run only while it shows. */
import { StyleSheet, View } from 'react-native';
import useAlignment from '../hooks/spotter/useAlignment';
import useIsShowing from '../hooks/common/useIsShowing';
import useLayoutSize from '../hooks/common/useLayoutSize';
import LiveSpotter from './LiveSpotter';

export default function SpotterScreen() {
  const showing = useIsShowing();
  const [view, onLayout] = useLayoutSize();
  const alignment = useAlignment();

  return (
    <View testID="spotter" onLayout={onLayout} style={styles.screen}>
      {showing && view && <LiveSpotter view={view} alignment={alignment} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
