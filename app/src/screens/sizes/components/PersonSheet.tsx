import { personFieldsSchema, SIZE_SCALES, type Person } from '@shop/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  Banner,
  BoundField,
  Button,
  Chip,
  QueryView,
  Row,
  Sheet,
  Stack,
  Text,
} from '../../../components/design-system';
import { useRegion } from '../../../context/region';
import { describeProblem } from '../../../i18n/describe-problem';
import { forgetPerson, savePerson, useSizeChoices } from '../../../services/sizes';
import { useCommonText } from '../../../translations/common';
import { useSizesText } from '../../../translations/sizes';

interface PersonSheetProps {
  /** Left out to add someone. */
  person?: Person;
  visible: boolean;
  onClose: () => void;
}

export function PersonSheet({ person, visible, onClose }: PersonSheetProps): ReactElement {
  const t = useSizesText();
  const common = useCommonText();
  const { language } = useRegion();
  const choices = useSizeChoices();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(personFieldsSchema),
    defaultValues: { nickname: person?.nickname ?? '', sizes: person?.sizes ?? [] },
  });
  const { field: sizes, fieldState } = useController({ control, name: 'sizes' });
  const save = useMutation({
    mutationFn: savePerson,
    onSuccess: () => {
      if (!person) reset();
      onClose();
    },
  });
  const forget = useMutation({ mutationFn: forgetPerson, onSuccess: onClose });
  const failure = save.error ?? forget.error;
  const problem = fieldState.error ? t('pickSizes') : failure && describeProblem(failure);
  const footer = (
    <>
      {!!problem && <Banner tone="error" message={problem} />}
      <Button
        label={common('save')}
        busy={save.isPending}
        onPress={handleSubmit(fields => save.mutate({ ...fields, id: person?.id }))}
        testID="sizes-button-save"
      />
    </>
  );
  return (
    <Sheet
      visible={visible}
      title={person?.nickname ?? t('add')}
      onClose={onClose}
      footer={footer}
      action={
        person && (
          <Button
            variant="text"
            compact
            label={common('remove')}
            busy={forget.isPending}
            onPress={() => forget.mutate(person.id)}
            testID="sizes-button-remove"
          />
        )
      }
    >
      <BoundField
        control={control}
        name="nickname"
        label={t('nickname')}
        placeholder={t('nicknameExample')}
        invalidMessage={t('nicknameMissing')}
        maxLength={30}
        autoCapitalize="words"
        testID="sizes-field-nickname"
      />
      <QueryView query={choices}>
        {({ items }) =>
          items.map(({ scale, sizes: offered }) => (
            <Stack key={scale} gap={4} role="group" aria-label={SIZE_SCALES[scale].name[language]}>
              <Text variant="title" heading={3}>
                {SIZE_SCALES[scale].name[language]}
              </Text>
              <Row wrap gap={4}>
                {offered.map(({ value, label }) => (
                  <Chip
                    key={value}
                    label={label}
                    selected={sizes.value.includes(value)}
                    onPress={() => sizes.onChange(xor(sizes.value, [value]))}
                    testID={`sizes-chip-${value}`}
                  />
                ))}
              </Row>
            </Stack>
          ))
        }
      </QueryView>
    </Sheet>
  );
}
