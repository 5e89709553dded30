import { zodResolver } from '@hookform/resolvers/zod';
import { memberDetailsSchema, type Member } from '@shop/contract';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  BoundField,
  Field,
  MenuRow,
  Sheet,
  showSnackbar,
  Stack,
} from '../../../components/design-system';
import { useChangeMember } from '../../../services/account';
import { useProfileText } from '../../../translations/profile';
import { SaveFooter } from './SaveFooter';

const resolver = zodResolver(memberDetailsSchema);
const { displayName: nameRule, city: cityRule } = memberDetailsSchema.shape;

/** The form lives here rather than in the sheet, so that closing the sheet loses nothing typed. */
export function DetailsRow({ member }: { member: Member }): ReactElement {
  const t = useProfileText();
  const [open, setOpen] = useState(false);
  const saving = useChangeMember();
  const values = { displayName: member.displayName, city: member.city ?? '' };
  const { control, handleSubmit } = useForm({ resolver, values });

  function onSuccess(): void {
    setOpen(false);
    showSnackbar(t('details.saved'));
  }
  const save = (): void => void handleSubmit(details => saving.mutate(details, { onSuccess }))();
  const shared = {
    control,
    invalidMessage: t('details.invalid'),
    autoCapitalize: 'words',
    onSubmitEditing: save,
  } as const;

  return (
    <>
      <MenuRow
        icon={UserRound}
        label={t('details.title')}
        value={values.city}
        onPress={() => setOpen(true)}
        testID="profile-row-details"
      />
      <Sheet
        visible={open}
        title={t('details.title')}
        onClose={() => setOpen(false)}
        footer={<SaveFooter saving={saving} onSave={save} />}
      >
        <Stack>
          <BoundField
            {...shared}
            name="displayName"
            label={t('details.name')}
            autoComplete="name"
            maxLength={nameRule.maxLength ?? undefined}
            testID="profile-field-name"
          />
          <BoundField
            {...shared}
            name="city"
            label={t('details.city')}
            hint={t('details.cityHint')}
            maxLength={cityRule.maxLength ?? undefined}
            testID="profile-field-city"
          />
          <Field label={t('details.email')} value={member.email} readOnly />
        </Stack>
      </Sheet>
    </>
  );
}
