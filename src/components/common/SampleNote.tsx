/** Says, quietly, that the listings are invented. */
import { StyleSheet, View } from 'react-native';
import { corner, palette, space } from '../../theme';
import Icon from './Icon';
import Type from './Type';

export default function SampleNote() {
  return (
    <View style={styles.note}>
      <Icon name="flask-outline" size={13} color="caution" />
      <Type kind="hint" color="textSoft" overlay>
        Sample listings, not real rentals
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: corner.round,
    backgroundColor: palette.floating,
  },
});
