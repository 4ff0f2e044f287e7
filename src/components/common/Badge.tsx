/** A small tinted fact. It is opaque, so it reads over the camera and the map too. */
import { StyleSheet, View } from 'react-native';
import { corner, palette, space, wash } from '../../theme';
import Icon, { type IconName } from './Icon';
import Type from './Type';

interface BadgeProps {
  text: string;
  color: 'action' | 'caution' | 'textSoft';
  icon?: IconName;
}

export default function Badge({ text, color, icon }: BadgeProps) {
  const tint = {
    backgroundColor: wash(palette[color]),
    borderColor: palette[color],
  };
  return (
    <View style={styles.backing}>
      <View style={[styles.badge, icon && styles.roomy, tint]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Type kind="chip" color={color} overlay>
          {text}
        </Type>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backing: { borderRadius: corner.card, backgroundColor: palette.page },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: corner.card,
    borderWidth: 1,
  },
  roomy: { paddingVertical: 5 },
});
