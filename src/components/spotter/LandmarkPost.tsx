/** Align's mark for a point of land: a post through the horizon, with a handle on the water. */
import { StyleSheet, View } from 'react-native';
import { corner, lifted, palette, space } from '../../theme';
import Icon from '../common/Icon';

const HEIGHT = 72;

export default function LandmarkPost() {
  return (
    <>
      <View testID="landmark" style={[styles.yellow, styles.post]} />
      <View style={[styles.yellow, styles.handle]}>
        <Icon name="arrow-left-right" size={18} color="page" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  yellow: {
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.page,
    backgroundColor: palette.caution,
  },
  post: { width: 5, height: HEIGHT },
  handle: {
    ...lifted,
    position: 'absolute',
    top: '50%',
    marginTop: HEIGHT / 2 - 2,
    padding: space.xs,
  },
});
