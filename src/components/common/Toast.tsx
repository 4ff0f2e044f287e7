import { StyleSheet, View } from 'react-native';
import { cardFrame, lifted, palette, space } from '../../theme';
import Type from './Type';

export default function Toast({ message }: { message: string }) {
  return (
    <View style={styles.lane}>
      <View style={styles.toast}>
        <Type kind="row" role="alert" centered overlay>
          {message}
        </Type>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Between the controls at the top and at the bottom of every screen.
  lane: {
    position: 'absolute',
    top: '20%',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...cardFrame,
    ...lifted,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    backgroundColor: palette.raised,
  },
});
