import type { BagLine } from '@shop/contract';
import type { ReactElement } from 'react';
import { RadioList, Sheet } from '../../../components/design-system';
import { setBagLine } from '../../../services/bag';
import { useBagText } from '../../../translations/bag';

interface SizeSheetProps {
  line: BagLine;
  visible: boolean;
  onClose: () => void;
}

export function SizeSheet({ line, visible, onClose }: SizeSheetProps): ReactElement {
  const t = useBagText();
  const options = line.sizes.map(({ variantId, size, available }) => ({
    value: variantId,
    label: size,
    disabled: available === 0,
    trailing: available === 0 ? t('notices.soldOut') : undefined,
  }));
  const choose = (variantId: string): void => {
    onClose();
    const size = line.sizes.find(other => other.variantId === variantId)?.size ?? line.size;
    if (variantId !== line.variantId)
      void setBagLine({ ...line, variantId, size }, line.quantity, line.variantId);
  };
  return (
    <Sheet visible={visible} title={t('changeSize')} onClose={onClose}>
      <RadioList
        variant="plain"
        label={t('changeSize')}
        options={options}
        value={line.variantId}
        onChange={choose}
      />
    </Sheet>
  );
}
