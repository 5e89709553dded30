import type { StaffRow } from '@shop/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Divider,
  Picture,
  Row,
  Stack,
  StatusPill,
  Tappable,
  Text,
  type TappableProps,
} from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { space } from '../../../theme';
import { optionLabel, rowDetail } from '../forms/wording';
import { useStaffRegion } from '../hooks/use-staff-region';

const THUMBNAIL = 48;
const TONES = {
  live: 'good',
  scheduled: 'info',
  draft: 'warning',
  ended: 'neutral',
  archived: 'neutral',
  closed: 'neutral',
} as const;

interface RecordRowProps extends Pick<TappableProps, 'onPress' | 'role' | 'selected'> {
  row: StaffRow;
  /** Controls only if the row itself cannot be pressed. */
  trailing?: ReactNode;
}

export function RecordRow({ row, trailing, ...press }: RecordRowProps): ReactElement {
  const detail = rowDetail(row, useFormat(useStaffRegion().code));
  const state = row.state && optionLabel(row.state);
  const content = (
    <Row wrap={!press.onPress} style={styles.row}>
      {!!row.imagePath && (
        <Picture
          path={row.imagePath}
          alt=""
          width={THUMBNAIL}
          aspectRatio={1}
          style={styles.thumbnail}
        />
      )}
      <Stack gap={0} grow style={styles.words}>
        <Text>{row.title}</Text>
        <Row wrap style={styles.facts}>
          {row.state && state && <StatusPill label={state} tone={TONES[row.state]} />}
          <Text variant="small" colour="muted" style={styles.detail}>
            {detail}
          </Text>
        </Row>
      </Stack>
      {trailing}
    </Row>
  );
  const label = [row.title, state, detail].filter(Boolean).join(', ');
  return (
    <>
      {press.onPress ? (
        <Tappable flat label={label} testID="staff-row-open" {...press}>
          {content}
        </Tappable>
      ) : (
        content
      )}
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: space[8],
    minHeight: 64,
    columnGap: space[12],
    rowGap: 0,
    justifyContent: 'flex-end',
  },
  words: { flexBasis: 150 },
  thumbnail: { width: THUMBNAIL },
  facts: { rowGap: 0, marginTop: space[4] },
  detail: { flexShrink: 1 },
});
