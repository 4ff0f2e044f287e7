/** The agencies' colors. It folds away to leave more map. */
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { corner, lifted, palette, space } from '../../theme';
import type { Agency } from '../../types/catalog';
import AgencyDot from '../common/AgencyDot';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import Type from '../common/Type';

export default function Legend({ agencies }: { agencies: Agency[] }) {
  const [open, setOpen] = useState(true);
  return (
    <View testID="legend" style={styles.legend}>
      <Tappable
        label="Agencies"
        aria-expanded={open}
        repeatable
        onPress={() => setOpen(!open)}
        style={styles.toggle}
      >
        <Type kind="section" color="textSoft" overlay>
          Agencies
        </Type>
        <Icon name={open ? 'chevron-down' : 'chevron-up'} color="textSoft" />
      </Tappable>
      {open && (
        <ScrollView style={styles.list} alwaysBounceVertical={false}>
          {agencies.map(agency => (
            <View key={agency.id} style={styles.agency}>
              <AgencyDot agency={agency} />
              <Type kind="hint" overlay style={styles.name}>
                {agency.name}
              </Type>
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    ...lifted,
    flexShrink: 1,
    paddingHorizontal: 10,
    borderRadius: corner.control,
    backgroundColor: palette.floating,
  },
  toggle: { justifyContent: 'space-between', gap: space.sm },
  list: { maxHeight: 150 },
  agency: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingBottom: space.sm,
  },
  name: { flexShrink: 1 },
});
