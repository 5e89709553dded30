import {
  SIZE_SCALES,
  SIZE_SYSTEMS,
  type Product,
  type SizeSystem,
  type Variant,
} from '@shop/contract';
import Ruler from 'lucide-react-native/icons/ruler';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { Button, Chip, Row, Stack, Text, TopTabs } from '../../../components/design-system';
import { SizeGrid } from '../../../components/features/SizeGrid';
import { useRegion } from '../../../context/region';
import { useProductText } from '../../../translations/product';
import type { Selection } from '../hooks/use-selection';
import { guideRowOf } from '../size-choice';
import { SizeGuideSheet } from './SizeGuideSheet';

export function SizeSection({
  product,
  selection,
}: {
  product: Product;
  selection: Selection;
}): ReactElement {
  const t = useProductText();
  const { sizeSystem: home } = useRegion();
  const [system, setSystem] = useState<SizeSystem>(home);
  const [guideOpen, setGuideOpen] = useState(false);
  const { variants, variant: chosen, fits, chooseVariant } = selection;
  const rowOf = (variant: Variant) => guideRowOf(variant, product.gender, home);
  const converts = variants.every(variant => rowOf(variant)?.UK !== rowOf(variant)?.EU);
  const scale = variants[0]?.sizeScale ?? 'other';
  return (
    <Stack gap={8}>
      <Row spread wrap gap={0}>
        {converts ? (
          <TopTabs
            label={t('sizeSystem')}
            tabs={SIZE_SYSTEMS.map(value => ({ value, label: value }))}
            value={system}
            onChange={setSystem}
          />
        ) : (
          <Text variant="small" colour="muted">
            {t('size')}
          </Text>
        )}
        {SIZE_SCALES[scale].measure && (
          <Button
            variant="text"
            compact
            icon={Ruler}
            label={t('guide.title')}
            onPress={() => setGuideOpen(true)}
            testID="product-button-size-guide"
          />
        )}
      </Row>
      <SizeGrid
        variants={variants}
        chosenId={chosen?.id}
        onChoose={chooseVariant}
        labelOf={variant => (converts && rowOf(variant)?.[system]) || variant.size}
      />
      {fits.length > 0 && (
        <Row wrap>
          {fits.map(({ person, variant }) => (
            <Chip
              key={person.id}
              icon={User}
              label={t(variant.available > 0 ? 'fit.inStock' : 'fit.soldOut', {
                name: person.nickname,
                size: variant.size,
              })}
              selected={variant.id === chosen?.id}
              disabled={variant.available === 0}
              onPress={() => chooseVariant(variant)}
              testID="product-chip-person"
            />
          ))}
        </Row>
      )}
      {!!product.fit && (
        <Text variant="small" colour="muted">
          {product.fit}
        </Text>
      )}
      <SizeGuideSheet
        visible={guideOpen}
        onClose={() => setGuideOpen(false)}
        scale={scale}
        gender={product.gender}
        selection={selection}
      />
    </Stack>
  );
}
