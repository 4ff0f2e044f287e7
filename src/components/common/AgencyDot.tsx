import { StyleSheet, View } from 'react-native';
import { corner, palette } from '../../theme';
import type { Agency } from '../../types/catalog';

export default function AgencyDot({
  agency,
  small,
}: {
  agency: Agency;
  small?: boolean;
}) {
  return (
    <View
      testID={`dot-${agency.id}`}
      style={[
        styles.dot,
        small && styles.small,
        { backgroundColor: agency.color },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The rim keeps a dark agency color visible on a dark ground.
  dot: {
    width: 12,
    height: 12,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.text,
  },
  small: { width: 8, height: 8 },
});
