import { STAFF_PAGE_SIZE, type ImportFinding, type ImportReport } from '@shop/contract';
import { useState, type ReactElement } from 'react';
import { Banner, Button, MenuRow, Stack, Text } from '../../../components/design-system';
import { useStaffText } from '../../../translations/staff';

function Findings({
  title,
  findings,
}: {
  title: string;
  findings: ImportFinding[];
}): ReactElement | null {
  const t = useStaffText();
  const [count, setCount] = useState(STAFF_PAGE_SIZE);
  if (findings.length === 0) return null;
  return (
    <Stack gap={0}>
      <Text variant="h3" heading={2}>{`${title} (${findings.length})`}</Text>
      {findings.slice(0, count).map(({ row, column, message }, at) => {
        const place = [row ? t('import.row', { row }) : t('import.wholeFile'), column];
        return <MenuRow key={at} label={place.filter(Boolean).join(' · ')} detail={message} />;
      })}
      {findings.length > count && (
        <Button variant="text" label={t('showMore')} onPress={() => setCount(count * 2)} />
      )}
    </Stack>
  );
}

export function ImportSummary({
  report,
  dryRun,
}: {
  report: ImportReport;
  dryRun: boolean;
}): ReactElement {
  const t = useStaffText();
  if (report.errors.length > 0)
    return <Banner tone="error" title={t('import.refused')} message={t('import.fix')} />;
  return (
    <Banner
      tone={dryRun ? 'info' : 'good'}
      title={t(dryRun ? 'import.ready' : 'import.done')}
      message={t('import.counts', { replace: report })}
      testID="import-banner-counts"
    />
  );
}

export function ImportFindings({ report }: { report: ImportReport }): ReactElement {
  const t = useStaffText();
  return (
    <>
      <Findings title={t('import.errors')} findings={report.errors} />
      <Findings title={t('import.warnings')} findings={report.warnings} />
    </>
  );
}
