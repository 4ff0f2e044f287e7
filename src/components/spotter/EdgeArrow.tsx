/** How many rentals in range lie off one side of the view. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { countText } from '../../services/wording';
import { corner, palette, space } from '../../theme';
import Icon from '../common/Icon';
import Type from '../common/Type';

interface EdgeArrowProps {
  side: 'left' | 'right';
  count: number;
  top: number;
}

function EdgeArrow({ side, count, top }: EdgeArrowProps) {
  return count === 0 ? null : (
    <View
      accessible
      role="img"
      aria-label={`${countText(count, 'rental')} to the ${side}`}
      style={[styles.arrow, styles[side], { top }]}
    >
      <Icon name={`chevron-${side}`} color="action" />
      <Type kind="label" overlay>
        {count}
      </Type>
    </View>
  );
}

export default memo(EdgeArrow);

const styles = StyleSheet.create({
  arrow: {
    position: 'absolute',
    alignItems: 'center',
    margin: 6,
    padding: space.xs,
    borderRadius: corner.round,
    backgroundColor: palette.floating,
  },
  left: { left: 0, flexDirection: 'row', paddingRight: space.md },
  right: { right: 0, flexDirection: 'row-reverse', paddingLeft: space.md },
});
