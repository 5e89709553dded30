import { ADDRESS_LENGTHS, addressFormOf, type Address, type AddressField } from '@shop/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { countryName, useAddressText } from '../../translations/address';
import { BoundField, Button, Select, Stack, type FieldProps } from '../design-system';

type WithAddress = { address: Address };

const AUTOFILL: Record<AddressField, Partial<FieldProps>> = {
  name: { autoComplete: 'name' },
  line1: { autoComplete: 'address-line1' },
  line2: { autoComplete: 'address-line2' },
  city:
    Platform.OS === 'web'
      ? webAutofill('address-level2')
      : { autoComplete: 'postal-address-locality', textContentType: 'addressCity' },
  state:
    Platform.OS === 'web'
      ? webAutofill('address-level1')
      : { autoComplete: 'postal-address-region', textContentType: 'addressState' },
  postcode: { autoComplete: 'postal-code', autoCapitalize: 'characters' },
};

/** Browsers have hints for which React Native has no name. */
function webAutofill(hint: string): Partial<FieldProps> {
  return { autoComplete: hint as FieldProps['autoComplete'] };
}

export function blankAddress(country: string, name = ''): Address {
  return { name, line1: '', line2: '', city: '', state: '', postcode: '', country };
}

interface LineProps {
  control: Control<WithAddress>;
  field: AddressField;
  country: string;
  autoFocus: boolean;
}

function AddressLine({ control, field, country, autoFocus }: LineProps): ReactElement {
  const t = useAddressText();
  const name = `address.${field}` as const;
  const typed = useWatch({ control, name });
  const { postcode, postcodeLabel, postcodeRequired, stateLabel } = addressFormOf(country);
  const isPostcode = field === 'postcode';
  const label = t(`label.${isPostcode ? postcodeLabel : field === 'state' ? stateLabel : field}`);
  const optional = field === 'line2' || field === 'state' || (isPostcode && !postcodeRequired);

  function fault(): string {
    if (isPostcode && postcode) return t('postcodeLike', { example: postcode.example });
    if (field === 'name' || field === 'line1' || field === 'city') {
      if (!typed?.trim()) return t(`missing.${field}`);
    }
    return t('invalid');
  }

  return (
    <BoundField
      control={control}
      name={name}
      label={optional ? t('optional', { label }) : label}
      invalidMessage={fault()}
      maxLength={ADDRESS_LENGTHS[field]}
      inputMode={isPostcode && postcode?.digitsOnly ? 'numeric' : 'text'}
      autoCapitalize="words"
      autoCorrect={false}
      autoFocus={autoFocus}
      testID={`address-field-${field}`}
      {...AUTOFILL[field]}
    />
  );
}

interface AddressFieldsProps<Values extends WithAddress, Output> {
  /** Of a form whose `address` starts as `blankAddress` and is checked by `addressSchema`. */
  control: Control<Values, unknown, Output>;
  /** With more than one, the shopper chooses. */
  countries: readonly string[];
}

/** The fields of an address, in the order and words of its country. */
export function AddressFields<Values extends WithAddress, Output>(
  props: AddressFieldsProps<Values, Output>,
): ReactElement {
  const t = useAddressText();
  const control = props.control as unknown as Control<WithAddress>;
  const { field: country } = useController({ control, name: 'address.country' });
  const line2 = useWatch({ control, name: 'address.line2' });
  const [line2Shown, setLine2Shown] = useState<'asked' | 'filled'>();
  if (line2 && !line2Shown) setLine2Shown('filled');
  const options = props.countries.map(value => ({ value, label: countryName(value) }));
  return (
    <Stack gap={12}>
      {options.length > 1 && (
        <Select
          label={t('label.country')}
          options={options}
          value={country.value}
          onChange={country.onChange}
          testID="address-select-country"
        />
      )}
      {addressFormOf(country.value).fields.map(field =>
        field === 'line2' && !line2Shown ? (
          <Button
            key={field}
            variant="text"
            compact
            icon={Plus}
            label={t('addLine2')}
            onPress={() => setLine2Shown('asked')}
            style={styles.more}
            testID="address-button-line2"
          />
        ) : (
          <AddressLine
            key={field}
            control={control}
            field={field}
            country={country.value}
            autoFocus={field === 'line2' && line2Shown === 'asked'}
          />
        ),
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  more: { alignSelf: 'flex-start', marginVertical: -space[8] },
});
