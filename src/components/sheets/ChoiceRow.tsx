/** A whole row that turns one filter on or off. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, palette, space } from '../../theme';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import Type from '../common/Type';

interface ChoiceRowProps {
  role: 'switch' | 'checkbox';
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** What stands before the label. */
  children: ReactNode;
}

export default function ChoiceRow({
  role,
  label,
  checked,
  onChange,
  children,
}: ChoiceRowProps) {
  return (
    <Tappable
      role={role}
      label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      {children}
      <Type kind="row" style={styles.label}>
        {label}
      </Type>
      {role === 'switch' ? (
        <View style={[styles.track, checked && styles.trackOn]}>
          <View style={[styles.knob, checked && styles.knobOn]} />
        </View>
      ) : (
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={checked ? 'action' : 'textFaint'}
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm },
  label: { flex: 1 },
  track: {
    width: 48,
    padding: 3,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.textFaint,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: palette.action,
    backgroundColor: palette.action,
  },
  knob: {
    width: 20,
    height: 20,
    borderRadius: corner.round,
    backgroundColor: palette.textFaint,
  },
  knobOn: { backgroundColor: palette.onAction },
});
