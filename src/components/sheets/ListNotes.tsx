/** What holds for every row of the list sheet. */
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import SampleNote from '../common/SampleNote';
import Type from '../common/Type';

interface ListNotesProps {
  /** Where the distances are from, when that is not the user. */
  originText?: string;
  sample: boolean;
}

export default function ListNotes({ originText, sample }: ListNotesProps) {
  return (
    <View style={styles.notes}>
      {originText !== undefined && (
        <Type kind="body" color="textSoft" overlay>
          Distances {originText}
        </Type>
      )}
      {sample && <SampleNote />}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.sheet,
    paddingBottom: space.sm,
  },
});
