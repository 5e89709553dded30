import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { shareLink } from '../../services/device/share';
import { useCommonText } from '../../translations/common';
import { IconButton, showProblem, showSnackbar } from '../design-system';

export function ShareButton({ title, path }: { title: string; path: string }): ReactElement {
  const t = useCommonText();
  const share = (): void =>
    void shareLink({ title, path }).then(
      result => result === 'copied' && showSnackbar(t('linkCopied')),
      showProblem,
    );
  return <IconButton icon={Share} label={t('share')} onPress={share} testID="top-bar-share" />;
}
