/** Says that land hides a rental from the boat. */
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Icon from './Icon';
import Type from './Type';

export default function BehindShoreNote() {
  return (
    <View style={styles.note}>
      <Icon name="eye-off-outline" size={12} color="textFaint" />
      <Type kind="body" color="textFaint" style={styles.words}>
        Behind the shore
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
