/** How many rentals in range lie off each side of the view. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useSignal from '../../hooks/common/useSignal';
import type { ArrowsReadout } from '../../services/spotter/readouts';
import { countText } from '../../services/wording';
import { corner, palette, space } from '../../theme';
import type { Signal } from '../../types/devices';
import Icon from '../common/Icon';
import Type from '../common/Type';

const SIDES = ['left', 'right'] as const;

function EdgeArrows({ readout }: { readout: Signal<ArrowsReadout> }) {
  const counts = useSignal(readout);
  return (
    <View style={styles.row}>
      {SIDES.filter(side => counts[side] > 0).map(side => (
        <View
          key={side}
          accessible
          role="img"
          aria-label={`${countText(counts[side], 'rental')} to the ${side}`}
          style={[styles.arrow, styles[side]]}
        >
          <Icon name={`chevron-${side}`} color="action" />
          <Type kind="label" overlay>
            {counts[side]}
          </Type>
        </View>
      ))}
    </View>
  );
}

export default memo(EdgeArrows);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 28, pointerEvents: 'box-none' },
  arrow: {
    alignItems: 'center',
    padding: space.xs,
    borderRadius: corner.round,
    backgroundColor: palette.floating,
  },
  left: { flexDirection: 'row', paddingRight: space.md },
  right: {
    marginLeft: 'auto',
    flexDirection: 'row-reverse',
    paddingLeft: space.md,
  },
});
