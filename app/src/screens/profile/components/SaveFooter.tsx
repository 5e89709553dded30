import type { ReactElement } from 'react';
import { Banner, Button, Stack } from '../../../components/design-system';
import { describeProblem } from '../../../i18n/describe-problem';
import { useCommonText } from '../../../translations/common';

interface SaveFooterProps {
  saving: { isPending: boolean; error: unknown };
  onSave: () => void;
}

export function SaveFooter({ saving, onSave }: SaveFooterProps): ReactElement {
  const t = useCommonText();
  return (
    <Stack gap={8}>
      {!!saving.error && <Banner tone="error" message={describeProblem(saving.error)} />}
      <Button
        label={t('save')}
        busy={saving.isPending}
        onPress={onSave}
        testID="profile-button-save"
      />
    </Stack>
  );
}
