import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, palette, space } from '../../theme';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import Type from '../common/Type';

interface SheetHeaderProps {
  title: string;
  notes?: ReactNode;
  onClose: () => void;
}

export default function SheetHeader({
  title,
  notes,
  onClose,
}: SheetHeaderProps) {
  return (
    <View>
      <View style={styles.grip} />
      <View style={styles.row}>
        <Type
          kind="title"
          role="heading"
          numberOfLines={4}
          style={styles.title}
        >
          {title}
        </Type>
        <Tappable label={`Close ${title}`} onPress={onClose}>
          <Icon name="close" size={22} color="textSoft" />
        </Tappable>
      </View>
      {notes}
    </View>
  );
}

const styles = StyleSheet.create({
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: corner.round,
    backgroundColor: palette.textFaint,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sheet,
    paddingRight: space.sm,
  },
  title: { flex: 1, paddingVertical: space.sm },
});
