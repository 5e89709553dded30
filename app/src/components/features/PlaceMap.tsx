import { frameAround, MAP_SIZE, pointOnMap, type Place } from '@shop/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { useMapOutline } from '../../services/map';
import { colours, fonts, radius, tones } from '../../theme';

export interface MapPin extends Place {
  id: string;
  city: string;
}

interface PlaceMapProps {
  /** What a screen reader says in place of the picture. */
  label: string;
  pins: readonly MapPin[];
  selectedId?: string | null;
  /** Where the shopper is. */
  position?: Place | null;
}

const LABEL_GAP = 20;

/** Coasts and borders with pins on them. The outline comes from the shop's own server. */
export function PlaceMap({ label, pins, selectedId, position }: PlaceMapProps): ReactElement {
  const frame = frameAround(pins);
  const outline = useMapOutline(frame).data;
  const here = position && pointOnMap(frame, position);
  // The chosen pin is drawn last, and each city is named once.
  const ordered = [...pins].sort(
    (a, b) => Number(a.id === selectedId) - Number(b.id === selectedId),
  );
  const named = new Map(ordered.map(pin => [pin.city, pin.id]));
  return (
    <View role="img" accessible aria-label={label} style={styles.map}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${MAP_SIZE.width} ${MAP_SIZE.height}`}>
        {!!outline?.land && (
          <Path
            d={outline.land}
            fill={colours.tile}
            stroke={colours.inactive}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        )}
        {here && (
          <Circle
            cx={here.x}
            cy={here.y}
            r={9}
            fill={colours.link}
            stroke={colours.page}
            strokeWidth={4}
          />
        )}
        {ordered.map(pin => {
          const { x, y } = pointOnMap(frame, pin);
          const chosen = pin.id === selectedId;
          return (
            <G key={pin.id}>
              <Circle
                cx={x}
                cy={y}
                r={chosen ? 12 : 9}
                fill={chosen ? colours.accent : colours.ink}
                stroke={chosen ? colours.ink : colours.page}
                strokeWidth={4}
              />
              {named.get(pin.city) === pin.id && (
                <SvgText
                  x={x + LABEL_GAP}
                  y={y + 7}
                  fontSize={21}
                  fontFamily={fonts.medium}
                  fill={colours.ink}
                >
                  {pin.city}
                </SvgText>
              )}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    aspectRatio: MAP_SIZE.width / MAP_SIZE.height,
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: tones.info.fill,
  },
});
