import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeProblem } from '../../i18n/describe-problem';
import { colours, radius, space } from '../../theme';
import { useCommonText } from '../../translations/common';
import type { Action } from './Banner';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  icon: Glyph;
  title: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
  testID?: string;
}

/** Fills an empty screen or list, and names the next step. */
export function Notice({
  icon,
  title,
  message,
  action,
  children,
  testID,
}: NoticeProps): ReactElement {
  return (
    <Stack gap={20} testID={testID} style={styles.notice}>
      <View style={styles.disc}>
        <Icon icon={icon} size={28} />
      </View>
      <Stack gap={4} role="status" style={styles.words}>
        <Text variant="h3" align="center">
          {title}
        </Text>
        {!!message && (
          <Text colour="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </Stack>
  );
}

export function ErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const t = useCommonText();
  return (
    <Notice
      icon={CircleAlert}
      title={t('failed')}
      message={describeProblem(error)}
      action={{ label: t('retry'), onPress: onRetry, testID: 'notice-button-retry' }}
      testID="notice-error"
    />
  );
}

export function OfflineNotice(): ReactElement {
  const t = useCommonText();
  return (
    <Notice
      icon={WifiOff}
      title={t('offline')}
      message={t('offlineHint')}
      testID="notice-offline"
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space[24],
    paddingVertical: space[48],
  },
  disc: { padding: space[20], borderRadius: radius.full, backgroundColor: colours.tile },
  words: { maxWidth: 360 },
  action: { minWidth: 200 },
});
