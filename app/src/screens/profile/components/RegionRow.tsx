import { useMutation } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { MenuRow, RadioList, Sheet, Stack, Text } from '../../../components/design-system';
import { useRegion, useShop } from '../../../context/region';
import { switchRegion } from '../../../services/session';
import { useProfileText } from '../../../translations/profile';
import { SaveFooter } from './SaveFooter';

export function RegionRow(): ReactElement {
  const t = useProfileText();
  const { regions } = useShop();
  const region = useRegion();
  const [open, setOpen] = useState(false);
  const [chosen, setChosen] = useState(region.code);
  const close = (): void => setOpen(false);
  const switching = useMutation({ mutationFn: switchRegion, onSuccess: close });
  const options = regions.map(({ code, name, currency }) => ({
    value: code,
    label: name,
    trailing: currency,
    testID: `profile-region-${code}`,
  }));

  function show(): void {
    setChosen(region.code);
    switching.reset();
    setOpen(true);
  }
  const save = (): void => (chosen === region.code ? close() : switching.mutate(chosen));

  return (
    <>
      <MenuRow
        icon={Globe}
        label={t('region.title')}
        value={region.name}
        onPress={regions.length > 1 ? show : undefined}
        testID="profile-row-region"
      />
      <Sheet
        visible={open}
        title={t('region.title')}
        onClose={close}
        footer={<SaveFooter saving={switching} onSave={save} />}
      >
        <Stack>
          <Text variant="small" colour="muted">
            {t('region.note')}
          </Text>
          <RadioList
            label={t('region.title')}
            options={options}
            value={chosen}
            onChange={setChosen}
          />
        </Stack>
      </Sheet>
    </>
  );
}
