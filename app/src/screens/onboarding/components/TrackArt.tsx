import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colours } from '../../../theme';

const LANE = 34;
const INNER = 70;
const LANES = 7;

/** Along the straight, round the bend and back, at this distance from the bend's centre. */
const lap = (r: number): string => `M900 ${-r}H0A${r} ${r} 0 0 0 0 ${r}H900`;

const RUNNERS = [
  { lane: 1, degrees: 78, colour: colours.page },
  { lane: 2, degrees: 40, colour: colours.ink },
  { lane: 3, degrees: 66, colour: colours.accent },
  { lane: 5, degrees: 28, colour: colours.muted },
];

function Runner({ lane, degrees, colour }: (typeof RUNNERS)[number]): ReactElement {
  const r = INNER + LANE * (lane + 0.5);
  const angle = (degrees * Math.PI) / 180;
  const [x, y] = [-r * Math.sin(angle), -r * Math.cos(angle)];
  return (
    <>
      <Path
        d={`M900 ${-r}H0A${r} ${r} 0 0 0 ${x} ${y}`}
        stroke={colour}
        strokeWidth={20}
        strokeLinecap="round"
      />
      <Circle cx={x} cy={y} r={5} fill={colour === colours.ink ? colours.accent : colours.ink} />
    </>
  );
}

/** The bend of a running track, from above. */
export function TrackArt(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 520 400" preserveAspectRatio="xMidYMid slice">
        <G transform="translate(400 370) rotate(-14)" fill="none">
          <Path
            d={lap(INNER + (LANE * LANES) / 2)}
            stroke={colours.sand}
            strokeWidth={LANE * LANES}
          />
          {Array.from({ length: LANES + 1 }, (_, line) => (
            <Path key={line} d={lap(INNER + LANE * line)} stroke={colours.page} strokeWidth={2} />
          ))}
          {RUNNERS.map(runner => (
            <Runner key={runner.lane} {...runner} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
