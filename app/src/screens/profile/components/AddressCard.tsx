import { addressLines, type SavedAddress } from '@shop/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Stack, StatusPill, Text } from '../../../components/design-system';
import { colours, radius, sizes, space } from '../../../theme';
import { countryName } from '../../../translations/address';
import { useProfileText } from '../../../translations/profile';
import { AddressSheet } from './AddressSheet';

export function AddressCard({
  saved,
  onRemove,
}: {
  saved: SavedAddress;
  onRemove: () => void;
}): ReactElement {
  const t = useProfileText();
  const [editing, setEditing] = useState(false);
  const [name, ...lines] = addressLines(saved);
  const spoken = { address: saved.line1 };
  return (
    <Row gap={0} style={styles.card} testID="addresses-card">
      <Stack gap={4} grow style={styles.words}>
        <Text weight="medium">{name}</Text>
        <Text variant="small" colour="secondary">
          {[...lines, countryName(saved.country)].join('\n')}
        </Text>
        {saved.isDefault && <StatusPill tone="neutral" label={t('addresses.default')} />}
      </Stack>
      <IconButton
        variant="plain"
        icon={Pencil}
        label={t('addresses.editOne', spoken)}
        onPress={() => setEditing(true)}
        testID="addresses-button-edit"
      />
      <IconButton
        variant="plain"
        icon={Trash}
        label={t('addresses.removeOne', spoken)}
        onPress={onRemove}
        testID="addresses-button-remove"
      />
      <AddressSheet saved={saved} visible={editing} onClose={() => setEditing(false)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'flex-start',
    padding: space[8],
    borderRadius: radius.tile,
    borderWidth: sizes.outline,
    borderColor: colours.hairline,
  },
  words: { padding: space[8] },
});
