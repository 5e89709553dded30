import { LOW_STOCK, type Variant } from '@shop/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, sizes, space } from '../../theme';
import { useProductText } from '../../translations/product';
import { Tappable, Text } from '../design-system';

interface SizeGridProps {
  variants: readonly Variant[];
  chosenId?: string;
  onChoose: (variant: Variant) => void;
  /** The size as it should read, where that is not its own label. */
  labelOf?: (variant: Variant) => string;
}

/** Across a phone, about this many letters fit in one row of sizes. */
const LETTERS_A_ROW = 24;
const MOST_COLUMNS = 5;

export function SizeGrid({
  variants,
  chosenId,
  onChoose,
  labelOf = ({ size }) => size,
}: SizeGridProps): ReactElement {
  const t = useProductText();
  const longest = Math.max(...variants.map(variant => labelOf(variant).length));
  const columns = Math.max(2, Math.min(MOST_COLUMNS, Math.floor(LETTERS_A_ROW / longest)));
  const width = `${100 / columns}%` as const;
  return (
    <View role="radiogroup" aria-label={t('size')} style={styles.grid}>
      {variants.map(variant => {
        const { id, available } = variant;
        const chosen = id === chosenId;
        const soldOut = available === 0;
        const low = !soldOut && available <= LOW_STOCK && t('left', { count: available });
        return (
          <View key={id} style={[styles.cell, { width }]}>
            <Tappable
              role="radio"
              label={[labelOf(variant), soldOut && t('soldOut'), low].filter(Boolean).join(', ')}
              selected={chosen}
              disabled={soldOut}
              onPress={() => onChoose(variant)}
              style={[styles.size, chosen && styles.chosen, soldOut && styles.soldOut]}
              testID="product-size"
            >
              <Text
                weight={chosen ? 'semibold' : 'regular'}
                colour={soldOut ? 'muted' : chosen ? 'onInk' : 'ink'}
                align="center"
                style={soldOut && styles.struck}
              >
                {labelOf(variant)}
              </Text>
              {low && (
                <Text variant="caption" colour={chosen ? 'onInk' : 'danger'} align="center">
                  {low}
                </Text>
              )}
            </Tappable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { padding: 3 },
  size: {
    flexGrow: 1,
    minHeight: space[48],
    paddingHorizontal: space[4],
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: sizes.outline,
    borderColor: colours.fieldBorder,
  },
  chosen: { backgroundColor: colours.ink, borderColor: colours.ink },
  soldOut: { backgroundColor: colours.tile, borderColor: colours.tile },
  struck: { textDecorationLine: 'line-through' },
});
