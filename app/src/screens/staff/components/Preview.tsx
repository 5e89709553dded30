import { STAFF_PAGE_SIZE, type FieldsOf } from '@shop/contract';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  IconButton,
  Picture,
  QueryView,
  RichText,
  Row,
  Sheet,
  Stack,
  Text,
} from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { useRowsById } from '../../../services/staff';
import { useStaffText } from '../../../translations/staff';
import type { Values } from '../forms/field-spec';
import { optionLabel } from '../forms/wording';
import { useStaffRegion } from '../hooks/use-staff-region';

function Page({ values }: { values: Values }): ReactElement {
  const t = useStaffText();
  const { money } = useFormat(useStaffRegion().code);
  const {
    title,
    season,
    summary,
    heroPath,
    mediaPaths = [heroPath],
    copy,
    body = copy,
    productIds = [],
  } = values as Partial<FieldsOf<'collections'> & FieldsOf<'stories'>>;
  const [count, setCount] = useState(STAFF_PAGE_SIZE);
  const shown = productIds.slice(0, count);
  const products = useRowsById('products', shown);
  return (
    <Stack>
      {mediaPaths.map(
        path => path && <Picture key={path} path={path} alt="" aspectRatio={3 / 2} fit="cover" />,
      )}
      <Text variant="h2">{title}</Text>
      <Text colour="muted">{season ?? summary}</Text>
      <RichText source={body ?? ''} />
      <QueryView query={products}>
        {rows => (
          <Row wrap spread gap={0} style={styles.grid}>
            {shown
              .flatMap(id => rows.get(id) ?? [])
              .map(row => (
                <Stack key={row.id} gap={4} style={styles.card}>
                  <Picture path={row.imagePath} alt="" />
                  <Text variant="small" weight="medium">
                    {row.title}
                  </Text>
                  <Text variant="small">{money(row.amountMinor ?? 0)}</Text>
                  {row.state && row.state !== 'live' && (
                    <Text variant="caption" colour="danger">
                      {t('notOnSale', { state: optionLabel(row.state) })}
                    </Text>
                  )}
                </Stack>
              ))}
          </Row>
        )}
      </QueryView>
      {productIds.length > count && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setCount(count + STAFF_PAGE_SIZE)}
        />
      )}
    </Stack>
  );
}

/** A collection or a story as it stands in the form, before it is saved or has started. */
export function Preview({ values }: { values: Values }): ReactElement {
  const title = useStaffText()('preview');
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Eye}
        label={title}
        onPress={() => setOpen(true)}
        testID="staff-button-preview"
      />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <Page values={values} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start', rowGap: 16 },
  card: { width: '49.4%' },
});
