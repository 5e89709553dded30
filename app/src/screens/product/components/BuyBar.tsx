import type { ProductCard, Variant } from '@shop/contract';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row, Sheet, Stack, Text } from '../../../components/design-system';
import { Countdown } from '../../../components/features/Countdown';
import { HeartButton } from '../../../components/features/HeartButton';
import { SizeGrid } from '../../../components/features/SizeGrid';
import { useSession } from '../../../context/session';
import { usePurchaseBar } from '../../../hooks/use-purchase-bar';
import { useFormat } from '../../../i18n/use-format';
import { haptic } from '../../../services/device/haptics';
import { colours, radius, sizes } from '../../../theme';
import { useProductText } from '../../../translations/product';
import { addVariant } from '../add-variant';
import type { Selection } from '../hooks/use-selection';

interface BuyBarProps {
  card: ProductCard;
  selection: Selection;
}

function AddButton({ card, selection }: BuyBarProps): ReactElement {
  const t = useProductText();
  const { money } = useFormat();
  const [askingSize, setAskingSize] = useState(false);
  const [busy, setBusy] = useState(false);
  const { variants, variant, chooseVariant } = selection;
  const soldOut =
    card.soldOut || (variants.length > 0 && variants.every(({ available }) => available === 0));
  const add = (chosen: Variant): void => {
    setAskingSize(false);
    chooseVariant(chosen);
    setBusy(true);
    void addVariant(card, chosen, money).finally(() => setBusy(false));
  };
  return (
    <>
      <Button
        label={t(soldOut ? 'soldOut' : 'add')}
        disabled={soldOut}
        busy={busy}
        onPress={() => (variant?.available ? add(variant) : setAskingSize(true))}
        testID="product-button-add"
      />
      <Sheet
        visible={askingSize}
        title={t('chooseSize')}
        onClose={() => setAskingSize(false)}
        testID="product-size-sheet"
      >
        <SizeGrid variants={variants} onChoose={add} />
      </Sheet>
    </>
  );
}

export function BuyBar({ card, selection }: BuyBarProps): ReactElement {
  const t = useProductText();
  const { dateTime } = useFormat();
  const { member, requireMember } = useSession();
  const { bar, opensAt } = usePurchaseBar(card);
  const waitsUntil = bar === 'notStarted' && opensAt;
  const signIn = (): void => requireMember(() => haptic('success'));
  return (
    <Stack gap={8}>
      {!!waitsUntil && (
        <Text variant="small" weight="medium">
          {t('drop.opens', { when: dateTime(waitsUntil) })}
        </Text>
      )}
      <Row>
        <Stack grow>
          {bar === 'membersOnly' && (
            <Button
              icon={Lock}
              label={t('membersOnly')}
              onPress={signIn}
              testID="product-button-add"
            />
          )}
          {!!waitsUntil && <Countdown to={waitsUntil} />}
          {!bar && <AddButton card={card} selection={selection} />}
        </Stack>
        <HeartButton
          card={{ ...card, colourwayId: selection.colourwayId }}
          variantId={selection.variant?.id}
          style={styles.heart}
          testID="product-button-heart"
        />
      </Row>
      {!!waitsUntil && !member && card.drop?.access === 'membersEarly' && (
        <Button
          variant="text"
          compact
          label={t('drop.early')}
          onPress={signIn}
          testID="product-button-early"
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heart: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radius.button,
    borderWidth: sizes.outline,
    borderColor: colours.ink,
  },
});
