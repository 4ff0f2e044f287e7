/** Circles the house that the card names, which may have no pill. */
import { StyleSheet, View } from 'react-native';
import { corner, lifted, palette } from '../../theme';

export default function AnswerRing() {
  return <View testID="answer-ring" style={styles.ring} />;
}

const styles = StyleSheet.create({
  ring: {
    ...lifted,
    width: 18,
    height: 18,
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: palette.action,
  },
});
