/** The Spotter tab. It holds what outlasts a visit; the camera and sensors run only while it shows. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useAlignment from '../hooks/spotter/useAlignment';
import useIsShowing from '../hooks/common/useIsShowing';
import useLayoutSize from '../hooks/common/useLayoutSize';
import LiveSpotter from './LiveSpotter';

export default function SpotterScreen() {
  const showing = useIsShowing();
  const [view, onLayout] = useLayoutSize();
  const alignment = useAlignment();
  const [cameraWaived, setCameraWaived] = useState(false);

  return (
    <View testID="spotter" onLayout={onLayout} style={styles.screen}>
      {showing && view && (
        <LiveSpotter
          view={view}
          alignment={alignment}
          cameraWaived={cameraWaived}
          onWaiveCamera={() => setCameraWaived(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
