import { MOST_PEOPLE, parseSizeValue, SIZE_SCALES, type Person } from '@shop/contract';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import {
  Button,
  MenuRow,
  Notice,
  OfflineBanner,
  QueryView,
  Stack,
  Text,
} from '../../components/design-system';
import { Screen } from '../../components/layout';
import { useRegion } from '../../context/region';
import { useSession } from '../../context/session';
import { usePeopleQuery } from '../../services/sizes';
import { useSizesText } from '../../translations/sizes';
import { PersonSheet } from './components/PersonSheet';

function PersonRow({ person }: { person: Person }): ReactElement {
  const { language } = useRegion();
  const [editing, setEditing] = useState(false);
  const sizes = person.sizes
    .map(parseSizeValue)
    .map(({ sizeScale, size }) => `${SIZE_SCALES[sizeScale ?? 'other'].name[language]} ${size}`);
  return (
    <>
      <MenuRow
        icon={User}
        label={person.nickname}
        detail={sizes.join(' · ')}
        onPress={() => setEditing(true)}
        testID="sizes-row-person"
      />
      <PersonSheet person={person} visible={editing} onClose={() => setEditing(false)} />
    </>
  );
}

export function OurSizesScreen(): ReactElement {
  const t = useSizesText();
  const { hasToken } = useSession();
  const query = usePeopleQuery();
  const [adding, setAdding] = useState(false);
  const people = hasToken ? query.data?.items : [];
  const footer = (
    <Button
      icon={Plus}
      label={t('add')}
      disabled={(people?.length ?? 0) >= MOST_PEOPLE}
      onPress={() => setAdding(true)}
      testID="sizes-button-add"
    />
  );
  return (
    <Screen title={t('title')} width="form" footer={footer} testID="sizes-screen">
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <QueryView
        query={{ ...query, data: people }}
        isEmpty={({ length }) => length === 0}
        empty={<Notice icon={Ruler} title={t('empty')} message={t('purpose')} />}
      >
        {shown => (
          <Stack gap={0}>
            <Text colour="muted">{t('purpose')}</Text>
            {shown.map(person => (
              <PersonRow key={person.id} person={person} />
            ))}
          </Stack>
        )}
      </QueryView>
      <PersonSheet visible={adding} onClose={() => setAdding(false)} />
    </Screen>
  );
}
