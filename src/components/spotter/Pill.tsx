/** A rental's label. It moves on the UI thread, and renders only when its words change. */
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { PILL_GAP } from '../../services/placement/projection/stage';
import { bedroomsText, countText, spokenRental } from '../../services/wording';
import { corner, palette, TOUCH_TARGET } from '../../theme';
import type { Agency } from '../../types/catalog';
import type { Size } from '../../types/placement';
import type { PressPill, ShownMarker } from '../../types/spotter';
import AgencyDot from '../common/AgencyDot';
import Type from '../common/Type';
import PillTarget from './PillTarget';

interface PillProps extends ShownMarker, Size {
  agency: Agency;
  faded: boolean;
  press: PressPill;
}

const INSET = 3;
const FADE_IN_MS = 120;

function Pill({
  property,
  agency,
  distance,
  inSight,
  faded,
  more,
  named,
  place,
  width,
  height,
  press,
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
  // At half strength, only bold white on black can still be read.
  const plainInk = inSight ? 'text' : 'textSoft';
  const color = faded ? 'white' : plainInk;
  const small = faded ? 'chip' : 'hint';

  return (
    <Animated.View
      testID={`pill-${property.id}`}
      style={[styles.pill, { width, height: height + PILL_GAP }, position]}
    >
      <View
        style={[
          styles.face,
          !inSight && styles.hidden,
          faded && styles.faded,
          named && styles.named,
          pressed && styles.pressed,
        ]}
      />
      <PillTarget
        label={spokenRental(property, agency, distance, !inSight)}
        press={() => press(property, 'rental')}
        onPressedChange={setPressed}
        style={styles.rental}
      >
        <Type
          kind={inSight ? 'pill' : 'chip'}
          color={color}
          numberOfLines={1}
          overlay
        >
          {bedroomsText(property.bedrooms)}{' '}
          <Type kind={small} color={color} overlay>
            {distance}
          </Type>
        </Type>
        <View style={styles.agency}>
          <AgencyDot agency={agency} small={!inSight} />
          <Type
            kind="hint"
            color={color}
            numberOfLines={1}
            overlay
            style={styles.agencyName}
          >
            {inSight ? (agency.shortName ?? agency.name) : 'Behind shore'}
          </Type>
        </View>
      </PillTarget>
      {more > 0 && (
        <PillTarget
          label={`${countText(more, 'more rental')} by ${property.title}`}
          press={() => press(property, 'more')}
          onPressedChange={setPressed}
          style={styles.more}
        >
          <View style={styles.tab}>
            <Type
              kind="chip"
              color={inSight && !faded ? 'action' : color}
              numberOfLines={1}
              overlay
            >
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
  pill: {
    position: 'absolute',
    top: 0,
    left: 0,
    flexDirection: 'row',
    userSelect: 'none',
  },
  face: {
    position: 'absolute',
    top: PILL_GAP / 2,
    bottom: PILL_GAP / 2,
    left: 0,
    right: 0,
    borderRadius: corner.button,
    borderWidth: 1,
    borderColor: palette.text,
    backgroundColor: palette.page,
  },
  hidden: {
    borderStyle: 'dashed',
    borderColor: palette.textFaint,
    backgroundColor: palette.veil,
  },
  faded: { backgroundColor: palette.black },
  named: { borderWidth: 2, borderColor: palette.action },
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
    gap: INSET,
  },
  agencyName: { flexShrink: 1 },
  // Its target takes in the gap to the next pill, and none of the rental's words.
  more: {
    width: TOUCH_TARGET,
    marginRight: -PILL_GAP,
    paddingRight: PILL_GAP,
    justifyContent: 'center',
  },
  tab: {
    alignItems: 'center',
    paddingVertical: 6,
    borderLeftWidth: 1,
    borderColor: palette.border,
  },
});
