import type { SavedAddress } from '@shop/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Notice,
  OfflineBanner,
  QueryView,
  showSnackbar,
  SkeletonRows,
} from '../../components/design-system';
import { Screen } from '../../components/layout';
import { useSession } from '../../context/session';
import { describeProblem } from '../../i18n/describe-problem';
import { useAddresses, useRemoveAddress, useSaveAddress } from '../../services/addresses';
import { useCommonText } from '../../translations/common';
import { useProfileText } from '../../translations/profile';
import { AddressCard } from './components/AddressCard';
import { AddressSheet } from './components/AddressSheet';

const showProblem = (error: unknown): void => showSnackbar(describeProblem(error));

export function AddressesScreen(): ReactElement {
  const t = useProfileText();
  const common = useCommonText();
  const { member, requireMember } = useSession();
  const [adding, setAdding] = useState(false);
  const addresses = useAddresses();
  const removing = useRemoveAddress();
  const restoring = useSaveAddress();
  const add = {
    label: t('addresses.add'),
    onPress: () => setAdding(true),
    testID: 'addresses-button-add',
  };
  const signIn = { label: common('signIn'), onPress: () => requireMember(add.onPress) };

  function remove({ id, ...address }: SavedAddress): void {
    const undo = {
      label: common('undo'),
      onPress: () => void restoring.mutateAsync(address).catch(showProblem),
    };
    removing.mutateAsync(id).then(() => showSnackbar(t('addresses.removed'), undo), showProblem);
  }

  return (
    <Screen title={t('addresses.title')} width="form" testID="addresses-screen">
      {member ? (
        <QueryView
          query={addresses}
          skeleton={<SkeletonRows count={2} height={128} />}
          isEmpty={list => list.length === 0}
          empty={
            <Notice
              icon={MapPin}
              title={t('addresses.emptyTitle')}
              message={t('addresses.emptyMessage')}
              action={add}
            />
          }
        >
          {list => (
            <>
              <OfflineBanner />
              {list.map(saved => (
                <AddressCard key={saved.id} saved={saved} onRemove={() => remove(saved)} />
              ))}
              <Button variant="outlined" icon={Plus} {...add} />
            </>
          )}
        </QueryView>
      ) : (
        <Notice icon={MapPin} title={t('addresses.guestTitle')} action={signIn} />
      )}
      <AddressSheet visible={adding} onClose={() => setAdding(false)} />
    </Screen>
  );
}
