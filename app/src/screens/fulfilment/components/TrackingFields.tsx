import { zodResolver } from '@hookform/resolvers/zod';
import { trackingInputSchema, type Tracking } from '@shop/contract';
import type { ReactElement } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { BoundField } from '../../../components/design-system';
import { useFulfilmentText } from '../../../translations/fulfilment';

const typedSchema = trackingInputSchema.extend({
  url: z
    .string()
    .trim()
    .transform((url): string | null | undefined => url || null)
    .pipe(trackingInputSchema.shape.url),
});
type Typed = z.input<typeof typedSchema>;

export interface TrackingForm {
  control: Control<Typed, unknown, Tracking>;
  check: () => Promise<boolean>;
  isBlank: () => boolean;
  /** Once `check` has passed. */
  read: () => Tracking;
}

export function useTrackingForm(): TrackingForm {
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(typedSchema),
    defaultValues: { carrier: '', number: '', url: '' },
  });
  return {
    control,
    check: () =>
      new Promise(
        resolve =>
          void handleSubmit(
            () => resolve(true),
            () => resolve(false),
          )(),
      ),
    isBlank: () => Object.values(getValues()).every(text => !text.trim()),
    read: () => typedSchema.parse(getValues()),
  };
}

export function TrackingFields({
  form,
  onSubmit,
}: {
  form: TrackingForm;
  onSubmit: () => void;
}): ReactElement {
  const t = useFulfilmentText();
  return (
    <>
      {(['carrier', 'number', 'url'] as const).map(name => (
        <BoundField
          key={name}
          control={form.control}
          name={name}
          label={t(`tracking.${name}.label`)}
          invalidMessage={t(`tracking.${name}.invalid`)}
          inputMode={name === 'url' ? 'url' : 'text'}
          autoCapitalize={name === 'carrier' ? 'words' : 'none'}
          autoCorrect={false}
          onSubmitEditing={onSubmit}
          testID={`queue-field-${name}`}
        />
      ))}
    </>
  );
}
