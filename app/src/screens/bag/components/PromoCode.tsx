import type { Bag } from '@shop/contract';
import { useMutation } from '@tanstack/react-query';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, Field, showProblem } from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { applyPromoCode, removePromoCode } from '../../../services/bag';
import { useBagText } from '../../../translations/bag';
import { useCommonText } from '../../../translations/common';
import { describeBagProblem, describePromoRefusal } from '../promo-refusal';

function KeptCode({ promo }: { promo: NonNullable<Bag['promo']> }): ReactElement {
  const t = useBagText();
  const common = useCommonText();
  const { money } = useFormat();
  const { code, refusal, percentOff, minSubtotalMinor } = promo;
  const remove = (): void => void removePromoCode().catch(showProblem);
  return (
    <Banner
      icon={Tag}
      tone={refusal ? 'warning' : 'neutral'}
      title={code}
      message={
        refusal
          ? describePromoRefusal(refusal, minSubtotalMinor, money)
          : t('promo.applied', { percent: percentOff })
      }
      action={{ label: common('remove'), onPress: remove, testID: 'bag-promo-remove' }}
      testID="bag-promo-applied"
    />
  );
}

/** `folded` hides the field behind a link, where a form should stay short. */
export function PromoCode({
  promo,
  folded,
}: {
  promo: Bag['promo'] | undefined;
  folded?: boolean;
}): ReactElement {
  const t = useBagText();
  const { money } = useFormat();
  const [code, setCode] = useState('');
  const [open, setOpen] = useState(!folded);
  const apply = useMutation({ mutationFn: applyPromoCode, onSuccess: () => setCode('') });
  const submit = (): void => void (code.trim() && apply.mutate(code));
  if (promo) return <KeptCode promo={promo} />;
  if (!open)
    return (
      <Button
        variant="text"
        compact
        label={t('promo.add')}
        onPress={() => setOpen(true)}
        style={styles.link}
      />
    );
  return (
    <Field
      label={t('promo.label')}
      hideLabel
      placeholder={t('promo.label')}
      icon={Tag}
      value={code}
      onChangeText={text => {
        setCode(text);
        apply.reset();
      }}
      onSubmitEditing={submit}
      error={apply.error ? describeBagProblem(apply.error, money) : undefined}
      autoFocus={folded}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={40}
      returnKeyType="done"
      testID="bag-promo-field"
      trailing={
        <Button
          variant="text"
          compact
          label={t('promo.apply')}
          busy={apply.isPending}
          onPress={submit}
          testID="bag-promo-apply"
        />
      }
    />
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
