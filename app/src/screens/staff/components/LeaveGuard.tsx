import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../../components/design-system';
import { goBack } from '../../../navigation/go';
import { useBrowserBack, warnBeforeUnload } from '../../../services/device/page';
import { useStaffText } from '../../../translations/staff';

/** While `active`, asks before the screen is left, whether by a button, a gesture or the browser. */
export function LeaveGuard({ active }: { active: boolean }): ReactElement {
  const t = useStaffText();
  const navigation = useNavigation();
  const [asked, setAsked] = useState<{ action?: NavigationAction }>();
  const [leaving, setLeaving] = useState(false);
  const guarding = active && !leaving;
  usePreventRemove(guarding, ({ data }) => setAsked(data));
  useBrowserBack(useIsFocused() && guarding, () => setAsked({}));
  useEffect(() => (guarding ? warnBeforeUnload() : undefined), [guarding]);
  useEffect(() => {
    if (!leaving) return;
    if (asked?.action) navigation.dispatch(asked.action);
    else goBack();
  }, [leaving, asked, navigation]);
  return (
    <ConfirmDialog
      danger
      visible={!!asked && !leaving}
      title={t('leave.title')}
      message={t('leave.message')}
      confirmLabel={t('leave.confirm')}
      onConfirm={() => setLeaving(true)}
      onClose={() => setAsked(undefined)}
    />
  );
}
