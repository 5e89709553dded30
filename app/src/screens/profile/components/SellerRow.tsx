import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { MenuRow, Sheet, Stack, Text } from '../../../components/design-system';
import { useRegion } from '../../../context/region';
import { useProfileText } from '../../../translations/profile';

const FACTS = ['address', 'email', 'taxNumber'] as const;

export function SellerRow(): ReactElement {
  const t = useProfileText();
  const { seller } = useRegion();
  const [open, setOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon={Store}
        label={t('seller.title')}
        onPress={() => setOpen(true)}
        testID="profile-row-seller"
      />
      <Sheet visible={open} title={t('seller.title')} onClose={() => setOpen(false)}>
        <Stack>
          <Text variant="title">{seller.name}</Text>
          {FACTS.filter(fact => seller[fact]).map(fact => (
            <Stack key={fact} gap={0}>
              <Text variant="small" colour="muted">
                {t(`seller.${fact}`)}
              </Text>
              <Text selectable>{seller[fact]}</Text>
            </Stack>
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
