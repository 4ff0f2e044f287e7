/** A status over the camera or the map, with what to do about it. */
import { StyleSheet, View } from 'react-native';
import { corner, palette, space, wash } from '../../theme';
import type { Action } from './Button';
import Chip from './Chip';
import Icon, { type IconName } from './Icon';
import Type from './Type';

export interface Message {
  icon: IconName;
  title: string;
  hint: string;
}

interface BannerProps extends Message {
  action?: Action;
}

export default function Banner({ icon, title, hint, action }: BannerProps) {
  return (
    <View style={styles.backing}>
      <View style={styles.banner}>
        {!action && <Icon name={icon} size={22} color="caution" />}
        <View accessible role="alert" style={styles.words}>
          <Type kind="label" overlay>
            {title}
          </Type>
          <Type kind="hint" color="textSoft" overlay>
            {hint}
          </Type>
        </View>
        {action && <Chip {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backing: { borderRadius: corner.card, backgroundColor: palette.floating },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.caution,
    backgroundColor: wash(palette.caution),
  },
  words: { flex: 1, gap: space.xs / 2 },
});
