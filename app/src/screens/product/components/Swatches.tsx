import type { Product, ProductCard } from '@shop/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture, Row, Stack, Tappable, Text } from '../../../components/design-system';
import { colours, radius, sizes, space } from '../../../theme';
import { useProductText } from '../../../translations/product';
import type { Selection } from '../hooks/use-selection';

interface SwatchesProps {
  card: ProductCard;
  product: Product | undefined;
  selection: Selection;
}

const SIDE = 56;

export function Swatches({
  card: { colourways },
  product,
  selection,
}: SwatchesProps): ReactElement | null {
  const t = useProductText();
  const chosen = colourways.find(({ id }) => id === selection.colourwayId);
  if (colourways.length === 1 && !chosen?.name) return null;
  const isSoldOut = (id: string): boolean =>
    !!product?.variants.every(variant => variant.colourwayId !== id || variant.available === 0);
  // Where colourways share a picture, only the colour tells them apart.
  const picturesDiffer =
    new Set(colourways.map(({ imagePath }) => imagePath)).size === colourways.length;
  return (
    <Stack gap={8}>
      <Text variant="small" colour="muted" testID="product-colour">
        {t('colour')}
        <Text variant="small" weight="medium">{` ${chosen?.name ?? ''}`}</Text>
      </Text>
      {colourways.length > 1 && (
        <Row wrap role="radiogroup" aria-label={t('colour')}>
          {colourways.map(({ id, name, imagePath, swatch }) => (
            <Tappable
              key={id}
              role="radio"
              label={isSoldOut(id) ? `${name}, ${t('soldOut')}` : name}
              selected={id === chosen?.id}
              onPress={() => selection.chooseColourway(id)}
              style={[styles.swatch, id === chosen?.id && styles.chosen]}
              testID="product-swatch"
            >
              {picturesDiffer && imagePath ? (
                <Picture
                  path={imagePath}
                  alt=""
                  width={SIDE}
                  aspectRatio={1}
                  fit="cover"
                  style={styles.picture}
                />
              ) : (
                <View style={[styles.plain, { backgroundColor: swatch ?? colours.sand }]} />
              )}
              {isSoldOut(id) && <View style={styles.slash} />}
            </Tappable>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: SIDE,
    height: SIDE,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: sizes.outline,
    borderColor: colours.tile,
    backgroundColor: colours.tile,
  },
  chosen: { borderColor: colours.ink },
  picture: { width: '100%' },
  plain: { width: space[32], height: space[32], borderRadius: radius.full },
  slash: {
    position: 'absolute',
    width: SIDE * 1.5,
    height: sizes.outline,
    backgroundColor: colours.muted,
    transform: [{ rotate: '-45deg' }],
  },
});
