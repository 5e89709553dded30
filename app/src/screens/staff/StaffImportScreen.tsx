import { GENDERS } from '@shop/contract';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Monitor from 'lucide-react-native/icons/monitor';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import {
  Banner,
  Button,
  MenuRow,
  Notice,
  OfflineBanner,
  Row,
  Select,
  showProblem,
  Stack,
  Switch,
  Text,
} from '../../components/design-system';
import { Screen } from '../../components/layout';
import { describeProblem } from '../../i18n/describe-problem';
import { go } from '../../navigation/go';
import { hasProblem } from '../../services/api-failure';
import {
  importCatalogue,
  readSheet,
  type ImportChoices,
  type SheetRoute,
} from '../../services/catalogue-sheets';
import { documents, type Documents } from '../../services/device/documents';
import { pickImages } from '../../services/device/pick-images';
import { useStaffText } from '../../translations/staff';
import { ImportFindings, ImportSummary } from './components/ImportOutcome';
import { RoleGate } from './components/RoleGate';
import { optionLabel, wordIfAny } from './forms/wording';
import { useStaffRegion } from './hooks/use-staff-region';

const FLAGS = ['publish', 'stock', 'downloadImages'] as const;

function DownloadButton({
  label,
  route,
  name,
}: {
  label: string;
  route: SheetRoute;
  name: string;
}): ReactElement {
  const download = useMutation({
    mutationFn: () => readSheet(route),
    onSuccess: sheet => documents?.save(name, sheet),
    onError: error => showProblem(error),
  });
  return (
    <Button
      variant="outlined"
      compact
      icon={Download}
      label={label}
      busy={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}

function ImportForm({ files }: { files: Documents }): ReactElement {
  const t = useStaffText();
  const { code } = useStaffRegion();
  const page = useRef<ScrollView>(null);
  const [choices, setChoices] = useState<ImportChoices>({
    pictures: [],
    publish: false,
    stock: false,
    downloadImages: false,
  });
  const run = useMutation({
    mutationFn: (dryRun: boolean) => importCatalogue(choices, dryRun),
    onSettled: () => page.current?.scrollTo({ y: 0 }),
  });
  const { data: report, variables: dryRun = true, error, isPending } = run;
  // What is imported is always what was checked.
  const choose = (change: Partial<ImportChoices>): void => {
    if (isPending) return;
    setChoices({ ...choices, ...change });
    run.reset();
  };
  const { sheet, pictures } = choices;
  const isSound = report?.errors.length === 0;
  const imports = isPending ? !dryRun : isSound;
  const footer =
    isSound && !dryRun ? (
      <Button
        label={t('kinds.products.all')}
        onPress={() => go('StaffList', { kind: 'products' })}
      />
    ) : (
      <Button
        label={t(imports ? 'import.run' : 'import.check')}
        disabled={!sheet}
        busy={isPending}
        onPress={() => run.mutate(!imports)}
        testID="import-button-run"
      />
    );
  return (
    <Screen title={t('kinds.import.all')} width="form" footer={footer} scrollRef={page}>
      <OfflineBanner />
      {isPending && <Banner message={t('import.working')} />}
      {error && (
        <Banner
          tone="error"
          message={
            hasProblem(error, 'too_large', 'invalid_request')
              ? error.message
              : describeProblem(error)
          }
        />
      )}
      {report ? (
        <ImportSummary report={report} dryRun={dryRun} />
      ) : (
        <Text colour="secondary">{t('import.intro')}</Text>
      )}
      <Stack gap={0}>
        <MenuRow
          label={t('import.sheet')}
          detail={sheet?.name ?? t('import.noSheet')}
          onPress={() =>
            void files
              .pick('.csv,.tsv,.txt,.xlsx')
              .then(picked => picked && choose({ sheet: picked }))
          }
          testID="import-pick-sheet"
        />
        <MenuRow
          label={t('import.pictures')}
          detail={
            pictures.length > 0
              ? t('import.chosen', { count: pictures.length })
              : t('import.noPictures')
          }
          onPress={() =>
            void pickImages(Infinity).then(
              picked => picked.length > 0 && choose({ pictures: picked }),
            )
          }
          testID="import-pick-pictures"
        />
      </Stack>
      {report && <ImportFindings report={report} />}
      <Select
        label={t('import.gender')}
        options={GENDERS.map(value => ({ value, label: optionLabel(value) }))}
        value={choices.gender ?? 'unisex'}
        onChange={gender => choose({ gender })}
      />
      {FLAGS.map(flag => (
        <Switch
          key={flag}
          label={t(`import.${flag}`)}
          detail={wordIfAny(`import.${flag}Hint`)}
          value={choices[flag]}
          onChange={on => choose({ [flag]: on })}
        />
      ))}
      <Text variant="h3" heading={2}>
        {t('import.downloads')}
      </Text>
      <Row wrap>
        <DownloadButton
          label={t('import.template')}
          route="GET /staff/import/template"
          name="catalogue-template.csv"
        />
        <DownloadButton
          label={t('import.export')}
          route="GET /staff/export"
          name={`catalogue-${code}.csv`}
        />
      </Row>
    </Screen>
  );
}

export function StaffImportScreen(): ReactElement {
  const t = useStaffText();
  const title = t('kinds.import.all');
  return (
    <RoleGate roles={['merchandiser']}>
      {documents ? (
        <ImportForm files={documents} />
      ) : (
        <Screen title={title}>
          <Notice icon={Monitor} title={title} message={t('import.phone')} />
        </Screen>
      )}
    </RoleGate>
  );
}
