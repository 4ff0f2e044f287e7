/** A card in the middle of the screen, for what must be settled before going on. */
import { ScrollView, StyleSheet, View } from 'react-native';
import { cardFrame, space } from '../../theme';
import type { Message } from './Banner';
import Button, { type Action } from './Button';
import Icon from './Icon';
import Type from './Type';

interface PanelProps extends Message {
  /** The first is the main one. */
  actions: Action[];
}

export default function Panel({ icon, title, hint, actions }: PanelProps) {
  return (
    <ScrollView
      contentContainerStyle={styles.room}
      alwaysBounceVertical={false}
    >
      <View style={styles.panel}>
        <View style={styles.words}>
          <Icon name={icon} size={32} color="action" />
          <Type kind="title" role="heading" centered>
            {title}
          </Type>
          <Type kind="body" color="textSoft" centered>
            {hint}
          </Type>
        </View>
        {actions.map((action, index) => (
          <Button key={action.label} {...action} outlined={index > 0} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
  panel: { ...cardFrame, gap: space.sm, padding: space.xl },
  words: { alignItems: 'center', gap: space.sm, marginBottom: space.sm },
});
