import type { BagLine } from '@shop/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Heart from 'lucide-react-native/icons/heart';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Chip,
  IconButton,
  Picture,
  Row,
  showProblem,
  showSnackbar,
  Stack,
  Stepper,
  Tappable,
  Text,
} from '../../../components/design-system';
import { Price } from '../../../components/features/Price';
import { useLayout } from '../../../hooks/use-layout';
import { useFormat } from '../../../i18n/use-format';
import { go } from '../../../navigation/go';
import { setBagLine } from '../../../services/bag';
import { saveHeart } from '../../../services/wishlist';
import { space } from '../../../theme';
import { useBagText } from '../../../translations/bag';
import { useCommonText } from '../../../translations/common';
import { describeNotice } from '../line-notice';
import { SizeSheet } from './SizeSheet';

export function BagLineRow({ line }: { line: BagLine }): ReactElement {
  const t = useBagText();
  const common = useCommonText();
  const { money } = useFormat();
  const [choosingSize, setChoosingSize] = useState(false);
  const pictureWidth = useLayout().width < 360 ? 84 : 112;
  const { title, quantity, productId, colourwayId, variantId, priorPriceMinor } = line;
  const hasSizes = line.sizes.length > 1;

  const takeOut = (message: string): void => {
    void setBagLine(line, 0);
    showSnackbar(message, {
      label: common('undo'),
      onPress: () => void setBagLine(line, quantity),
      testID: 'bag-button-undo',
    });
  };
  const moveToWishlist = (): void => {
    saveHeart(productId, { colourwayId, variantId }).then(
      () => takeOut(t('movedToWishlist')),
      showProblem,
    );
  };

  return (
    <Stack gap={8} testID="bag-line">
      <Row gap={12} style={styles.top}>
        <View>
          <Tappable
            role="link"
            label={title}
            onPress={() => go('Product', { productId, colourwayId })}
          >
            <Picture
              path={line.imagePath}
              alt=""
              width={pictureWidth}
              style={{ width: pictureWidth }}
            />
          </Tappable>
          <IconButton
            variant="plain"
            icon={Heart}
            label={t('moveToWishlist', { title })}
            onPress={moveToWishlist}
            style={styles.heart}
            testID="bag-line-wishlist"
          />
        </View>
        <Stack gap={8} grow>
          <Row gap={0} style={styles.top}>
            <Stack gap={4} grow>
              <Text weight="medium">{title}</Text>
              <Text variant="small" colour="muted">
                {[line.colour, !hasSizes && line.size, line.pickupOnly && t('pickupOnly')]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
              <Price
                priceMinor={line.unitPriceMinor * quantity}
                priorPriceMinor={priorPriceMinor && priorPriceMinor * quantity}
                priceVaries={false}
                testID="bag-line-price"
              />
            </Stack>
            <IconButton
              variant="plain"
              icon={Trash}
              label={t('removeLine', { title })}
              onPress={() => takeOut(t('removed'))}
              style={styles.remove}
              testID="bag-line-remove"
            />
          </Row>
          <Row wrap>
            {/* One past the most that can be had is offered, so that the server says why not. */}
            <Stepper
              label={t('quantityOf', { title })}
              value={quantity}
              max={line.notices.length > 0 ? line.maxQuantity : line.maxQuantity + 1}
              onChange={next => void setBagLine(line, next)}
              testID="bag-line-quantity"
            />
            {hasSizes && (
              <Chip
                label={t('size', { size: line.size })}
                trailingIcon={ChevronDown}
                onPress={() => setChoosingSize(true)}
                testID="bag-line-size"
              />
            )}
          </Row>
        </Stack>
      </Row>
      {line.notices.map(notice => (
        <Banner
          key={notice.kind}
          tone={line.blocked ? 'error' : 'warning'}
          message={describeNotice(notice, money)}
          testID="bag-line-notice"
        />
      ))}
      <SizeSheet line={line} visible={choosingSize} onClose={() => setChoosingSize(false)} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  heart: { position: 'absolute', top: -space[4], right: -space[4] },
  remove: { marginTop: -space[8], marginRight: -space[8] },
});
