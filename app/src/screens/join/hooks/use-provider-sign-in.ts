import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useRegion } from '../../../context/region';
import { useParams, useSetParams } from '../../../navigation/go';
import { joinOrigin, type JoinOrigin } from '../../../navigation/join';
import { api } from '../../../services/api';
import { ApiFailure } from '../../../services/api-failure';
import { openOutsidePage } from '../../../services/device/outside-page';
import { accountStorage } from '../../../services/storage';
import { completeJoin } from '../complete-join';

const KEY = 'provider-sign-in';

/** Kept on the device, since the app may be closed while the provider's page is open. */
interface Begun {
  id: string;
  secret: string;
  origin?: JoinOrigin;
}

async function begin(id: string): Promise<void> {
  const body = { returnTo: Platform.OS === 'web' ? 'web' : 'app' } as const;
  const { url, secret } = await api('POST /auth/providers/:id/start', { params: { id }, body });
  await accountStorage.write(KEY, { id, secret, origin: joinOrigin() } satisfies Begun);
  await openOutsidePage(url);
}

async function finish(answer: string, region: string): Promise<void> {
  const begun = await accountStorage.read<Begun>(KEY);
  if (!begun) throw new ApiFailure('provider_refused');
  await accountStorage.remove(KEY);
  const { id, secret, origin } = begun;
  const body = { answer, secret, region };
  await completeJoin(
    await api('POST /auth/providers/:id/finish', { params: { id }, body }),
    origin,
  );
}

export interface ProviderSignIn {
  open: (providerId: string) => void;
  openingId?: string;
  isFinishing: boolean;
  error: unknown;
}

export function useProviderSignIn(): ProviderSignIn {
  const { code: region } = useRegion();
  const { answer } = useParams<'Join'>();
  const setParams = useSetParams<'Join'>();
  const { mutate: finishWith, ...finishing } = useMutation({
    mutationFn: (given: string) => finish(given, region),
    onError: () => setParams({ step: undefined, answer: undefined }),
  });
  const opening = useMutation({ mutationFn: begin, onMutate: finishing.reset });
  useEffect(() => {
    if (answer) finishWith(answer);
  }, [answer, finishWith]);
  return {
    open: opening.mutate,
    openingId: opening.isPending ? opening.variables : undefined,
    isFinishing: Boolean(answer),
    error: opening.error ?? finishing.error,
  };
}
