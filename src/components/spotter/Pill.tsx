/** A rental's label. It moves on the UI thread, and renders only when its words change. */
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { PILL_GAP } from '../../services/placement/stage';
import { bedroomsText, countText, spokenRental } from '../../services/wording';
import { corner, palette, space, TOUCH_TARGET } from '../../theme';
import type { Agency } from '../../types/catalog';
import type { Size } from '../../types/placement';
import type { ChoosePill, ShownMarker } from '../../types/spotter';
import AgencyDot from '../common/AgencyDot';
import Type from '../common/Type';
import PillTarget from './PillTarget';

interface PillProps extends ShownMarker, Size {
  agency: Agency;
  choose: ChoosePill;
}

/** The "+N" tab's share of the pill's width. Its target is wider. */
const TAB_SHARE = 0.26;
const INSET = 6;
const FADE_IN_MS = 120;

function Pill({
  property,
  agency,
  distance,
  more,
  focused,
  place,
  width,
  height,
  choose,
}: PillProps) {
  const [pressed, setPressed] = useState(false);
  const opacity = useSharedValue(0);
  useEffect(
    () => opacity.set(withTiming(1, { duration: FADE_IN_MS })),
    [opacity],
  );
  const position = useAnimatedStyle(() => {
    const { left, top } = place.get();
    return {
      opacity: opacity.get(),
      transform: [{ translateX: left }, { translateY: top - PILL_GAP / 2 }],
    };
  });
  const tab = { width: more > 0 ? width * TAB_SHARE : 0 };

  return (
    <Animated.View
      testID={`pill-${property.id}`}
      style={[styles.pill, { width, height: height + PILL_GAP }, position]}
    >
      <View
        style={[
          styles.face,
          focused && styles.focused,
          pressed && styles.pressed,
        ]}
      />
      <PillTarget
        label={spokenRental(property, agency, distance)}
        choose={() => choose(property, 'rental')}
        onPressedChange={setPressed}
        style={[styles.rental, { paddingRight: tab.width || INSET }]}
      >
        <Type kind="pill" numberOfLines={1} overlay>
          {bedroomsText(property.bedrooms)}{' '}
          <Type kind="hint" overlay>
            {distance}
          </Type>
        </Type>
        <View style={styles.agency}>
          <AgencyDot agency={agency} />
          <Type kind="hint" numberOfLines={1} overlay style={styles.agencyName}>
            {agency.shortName ?? agency.name}
          </Type>
        </View>
      </PillTarget>
      {more > 0 && (
        <PillTarget
          label={`${countText(more, 'more rental')} by ${property.title}`}
          choose={() => choose(property, 'more')}
          onPressedChange={setPressed}
          style={styles.more}
        >
          <View style={[styles.tab, tab]}>
            <Type kind="chip" color="action" numberOfLines={1} overlay>
              +{more}
            </Type>
          </View>
        </PillTarget>
      )}
    </Animated.View>
  );
}

export default memo(Pill);

const styles = StyleSheet.create({
  pill: { position: 'absolute', top: 0, left: 0, userSelect: 'none' },
  face: {
    position: 'absolute',
    top: PILL_GAP / 2,
    bottom: PILL_GAP / 2,
    left: 0,
    right: 0,
    borderRadius: corner.button,
    borderWidth: 1,
    borderColor: palette.textFaint,
    backgroundColor: palette.page,
  },
  focused: { borderWidth: 2, borderColor: palette.action },
  pressed: { backgroundColor: palette.border },
  rental: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: INSET,
  },
  agency: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  agencyName: { flexShrink: 1 },
  more: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    minWidth: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  tab: {
    alignItems: 'center',
    paddingVertical: INSET,
    borderLeftWidth: 1,
    borderColor: palette.border,
  },
});
