import { zodResolver } from '@hookform/resolvers/zod';
import { addressSchema, type SavedAddress } from '@shop/contract';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Checkbox, Sheet, Stack } from '../../../components/design-system';
import { AddressFields, blankAddress } from '../../../components/features/AddressFields';
import { useRegion } from '../../../context/region';
import { useSession } from '../../../context/session';
import { useSaveAddress } from '../../../services/addresses';
import { useProfileText } from '../../../translations/profile';
import { SaveFooter } from './SaveFooter';

const resolver = zodResolver(z.object({ address: addressSchema, isDefault: z.boolean() }));

interface AddressSheetProps {
  /** Left out, the sheet adds an address in the shopper's region. */
  saved?: SavedAddress;
  visible: boolean;
  onClose: () => void;
}

/** Keeps what was typed while it is closed, until it is saved. */
export function AddressSheet({ saved, visible, onClose }: AddressSheetProps): ReactElement {
  const t = useProfileText();
  const region = useRegion();
  const { member } = useSession();
  const countries =
    !saved || region.countries.includes(saved.country) ? region.countries : [saved.country];
  const values = {
    address: saved ?? blankAddress(countries[0] ?? '', member?.displayName),
    isDefault: saved?.isDefault ?? false,
  };
  const { control, handleSubmit, reset } = useForm({ resolver, values });
  const saving = useSaveAddress();

  function onSuccess(): void {
    onClose();
    if (!saved) reset();
  }
  const submit = handleSubmit(({ address, isDefault }) =>
    saving.mutate({ ...address, isDefault, id: saved?.id }, { onSuccess }),
  );

  return (
    <Sheet
      visible={visible}
      title={t(saved ? 'addresses.edit' : 'addresses.add')}
      onClose={onClose}
      footer={<SaveFooter saving={saving} onSave={() => void submit()} />}
    >
      <Stack>
        <AddressFields control={control} countries={countries} />
        {!saved?.isDefault && (
          <Controller
            control={control}
            name="isDefault"
            render={({ field }) => (
              <Checkbox
                label={t('addresses.makeDefault')}
                value={field.value}
                onChange={field.onChange}
                testID="addresses-checkbox-default"
              />
            )}
          />
        )}
      </Stack>
    </Sheet>
  );
}
