import {
  SIZE_SCALES,
  SIZE_SYSTEMS,
  sizeForMeasure,
  sizeGuide,
  type Gender,
  type SizeScaleId,
} from '@shop/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Field, Row, Sheet, Text } from '../../../components/design-system';
import { useRegion } from '../../../context/region';
import { useFormat } from '../../../i18n/use-format';
import { colours, radius, space } from '../../../theme';
import { useProductText } from '../../../translations/product';
import type { Selection } from '../hooks/use-selection';
import { guideRowOf } from '../size-choice';

interface SizeGuideSheetProps {
  scale: SizeScaleId;
  gender: Gender;
  selection: Selection;
  visible: boolean;
  onClose: () => void;
}

function TableRow({
  cells,
  header,
  marked,
}: {
  cells: string[];
  header?: boolean;
  marked?: boolean;
}): ReactElement {
  return (
    <Row role="row" style={[styles.row, marked && styles.marked]}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          role={header ? 'columnheader' : 'cell'}
          variant="small"
          weight={header || marked ? 'semibold' : 'regular'}
          style={styles.cell}
        >
          {cell}
        </Text>
      ))}
    </Row>
  );
}

export function SizeGuideSheet({
  scale,
  gender,
  selection,
  visible,
  onClose,
}: SizeGuideSheetProps): ReactElement {
  const t = useProductText();
  const { number } = useFormat();
  const { sizeSystem } = useRegion();
  const [typed, setTyped] = useState('');
  const measure = SIZE_SCALES[scale].measure ?? 'foot';
  const rows = sizeGuide(scale, gender);
  const systems = rows.some(row => row.UK !== row.EU) ? SIZE_SYSTEMS : [sizeSystem];
  const mm = Math.round(Number(typed.replace(',', '.')) * 10);
  // A first digit, on the way to a real measure, gets no answer.
  const plausible = mm >= (rows[0]?.mm ?? 0) / 2;
  const match = plausible ? sizeForMeasure(rows, mm) : undefined;
  const variant =
    match &&
    selection.variants.find(
      other => other.available > 0 && guideRowOf(other, gender, sizeSystem) === match,
    );
  const size = match?.[sizeSystem];
  const choose = (): void => {
    if (variant) selection.chooseVariant(variant);
    onClose();
  };
  return (
    <Sheet
      visible={visible}
      title={t('guide.title')}
      onClose={onClose}
      footer={
        variant && (
          <Button
            label={t('guide.choose', { size })}
            onPress={choose}
            testID="guide-button-choose"
          />
        )
      }
    >
      <Field
        label={t(`guide.${measure}.label`)}
        hint={t(`guide.${measure}.how`)}
        value={typed}
        onChangeText={setTyped}
        inputMode="decimal"
        maxLength={6}
        testID="guide-field-measure"
      />
      {plausible && (
        <Banner
          tone={variant ? 'good' : 'warning'}
          message={t(variant ? 'guide.fits' : match ? 'guide.unavailable' : 'guide.tooLarge', {
            size,
          })}
          testID="guide-result"
        />
      )}
      <View role="table" aria-label={t('guide.title')}>
        <TableRow
          header
          cells={[
            t('guide.upTo'),
            ...systems.map(system => (systems.length > 1 ? system : t('size'))),
          ]}
        />
        {rows.map(row => (
          <TableRow
            key={row.mm}
            marked={row === match}
            cells={[number(row.mm / 10), ...systems.map(system => row[system])]}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { padding: space[8], borderBottomWidth: 1, borderBottomColor: colours.hairline },
  marked: { borderRadius: radius.small, backgroundColor: colours.accent },
  cell: { flex: 1 },
});
