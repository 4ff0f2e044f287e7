/** A card of short facts, each with an icon. */
import { StyleSheet, View } from 'react-native';
import { cardFrame, palette, space } from '../../theme';
import type { Message } from './Banner';
import Icon from './Icon';
import Type from './Type';

export default function FactCard({ facts }: { facts: Message[] }) {
  return (
    <View style={styles.card}>
      {facts.map(({ icon, title, hint }, index) => (
        <View
          key={title}
          accessible
          style={[styles.fact, index > 0 && styles.divided]}
        >
          <Icon name={icon} color="action" />
          <View style={styles.words}>
            <Type kind="row">{title}</Type>
            <Type kind="body" color="textSoft">
              {hint}
            </Type>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardFrame, paddingHorizontal: 14 },
  fact: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  divided: { borderTopWidth: 1, borderColor: palette.border },
  words: { flex: 1 },
});
