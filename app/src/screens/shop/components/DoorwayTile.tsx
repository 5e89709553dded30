import type { Doorway } from '@shop/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Picture, Tappable, Text } from '../../../components/design-system';
import { go } from '../../../navigation/go';
import { radius, space } from '../../../theme';
import { useCountText } from '../hooks/use-count-text';
import { paramsFor, type FacetName, type Filters } from '../list-filters';

interface DoorwayTileProps {
  doorway: Doorway;
  facet: FacetName;
  gender: Filters['gender'];
  width: number;
  round?: boolean;
}

const ROOM_FOR_LONG_WORDS = 130;

/** A picture that leads to one category, sport or age. */
export function DoorwayTile({
  doorway: { value, label, count, imagePath },
  facet,
  gender,
  width,
  round,
}: DoorwayTileProps): ReactElement {
  const counted = useCountText();
  return (
    <Tappable
      role="link"
      label={`${label}, ${counted('list.products', count)}`}
      onPress={() => go('Listing', paramsFor({ gender, [facet]: [value] }))}
      style={[styles.tile, { width }]}
      testID={`shop-${facet}-${value}`}
    >
      <Picture
        path={imagePath}
        alt=""
        width={width}
        aspectRatio={1}
        style={round && styles.round}
      />
      <Text
        variant={width < ROOM_FOR_LONG_WORDS ? 'caption' : 'small'}
        weight="medium"
        align="center"
        numberOfLines={2}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flexShrink: 1, gap: space[8] },
  round: { borderRadius: radius.full },
});
