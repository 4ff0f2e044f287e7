/** The lake at dusk, with labels over two of its houses. It fills its parent from the bottom up. */
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import { palette, typeScale } from '../../theme';

const SHORE_Y = 370;
const PINES = [8, 26, 44, 58, 132, 150, 166, 228, 246, 322, 374, 388];
const STARS = [
  [40, 150],
  [96, 96],
  [170, 170],
  [232, 70],
  [262, 190],
  [356, 110],
] as const;

function House({
  x,
  label,
  lift = 0,
}: {
  x: number;
  label?: string;
  lift?: number;
}) {
  const light = label ? palette.caution : palette.duskGlow;
  return (
    <G transform={`translate(${x} ${SHORE_Y})`}>
      <Path
        d="M-19 0v-17h-5L0-34l24 17h-5V0z"
        fill={label ? palette.textSoft : palette.border}
      />
      <Path
        d="M-13-14h10v9h-10zM3-14h10v9H3z"
        fill={light}
        stroke={palette.page}
      />
      <Path
        d="M-14 8h28M-9 15H9M-4 22h8"
        stroke={light}
        strokeWidth={2}
        strokeLinecap="round"
        opacity={0.5}
      />
      {label && (
        <G transform={`translate(0 ${-lift})`}>
          <Path
            d={`M0 0v${lift - 36}`}
            stroke={palette.action}
            strokeWidth={2}
          />
          <Circle cy={lift - 36} r={4} fill={palette.action} />
          <Rect
            x={-50}
            y={-30}
            width={100}
            height={30}
            rx={10}
            fill={palette.page}
            stroke={palette.action}
            strokeWidth={1.5}
          />
          <Text
            y={-10}
            textAnchor="middle"
            fontFamily={typeScale.label.fontFamily}
            fontSize={14}
            fill={palette.text}
          >
            {label}
          </Text>
        </G>
      )}
    </G>
  );
}

export default function ShorePicture() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 410"
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id="evening" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.05" stopColor={palette.page} />
            <Stop offset="0.75" stopColor={palette.duskGlow} />
            <Stop offset="0.9" stopColor={palette.duskWater} />
            <Stop offset="1" stopColor={palette.page} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={410} fill="url(#evening)" />
        {STARS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={1.2} fill={palette.textSoft} />
        ))}
        <Path
          d="M312 140a22 22 0 1 0 22 30 20 20 0 0 1-22-30z"
          fill={palette.text}
        />
        <Path
          d={`M0 290q70-60 160-22t230-14V${SHORE_Y}H0z`}
          fill={palette.raised}
        />
        <Path
          d={`M0 322q110-34 210-6t180-12V${SHORE_Y}H0z`}
          fill={palette.card}
        />
        {PINES.map(x => (
          <Path
            key={x}
            d={`M${x - 13} ${SHORE_Y}l13-${36 + (x % 7) * 3} 13 ${36 + (x % 7) * 3}z`}
            fill={palette.page}
          />
        ))}
        <House x={95} label="4 BR · 420 ft" lift={52} />
        <House x={197} />
        <House x={285} label="6 BR · 0.2 mi" lift={74} />
        <House x={349} />
      </Svg>
    </View>
  );
}
