import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import { radius, space, tones, type Tone } from '../../theme';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
  testID?: string;
}

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: Action;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const GLYPHS = {
  good: CircleCheck,
  warning: CircleAlert,
  error: CircleAlert,
  info: Info,
  neutral: Info,
};

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  style,
  testID,
}: BannerProps): ReactElement {
  const { fill, text: color } = tones[tone];
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <Row
      gap={12}
      testID={testID}
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: fill }, style]}
    >
      <Icon
        icon={icon ?? GLYPHS[tone]}
        size={20}
        colour={tone === 'error' ? 'danger' : 'secondary'}
      />
      <Stack gap={0} grow>
        {!!title && (
          <Text variant="small" weight="semibold" style={{ color }}>
            {title}
          </Text>
        )}
        <Text variant="small" style={{ color }}>
          {message}
        </Text>
      </Stack>
      {action && <Button variant="text" compact style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space[12], borderRadius: radius.tile },
  action: { marginVertical: -space[12], maxWidth: '40%' },
});
