import { INTEREST_KINDS, MOST_INTERESTS, type Interest } from '@shop/contract';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  Chip,
  Notice,
  QueryView,
  Row,
  Stack,
  Text,
} from '../../components/design-system';
import { Screen } from '../../components/layout';
import { describeProblem } from '../../i18n/describe-problem';
import { goInstead } from '../../navigation/go';
import { useFollows, useInterests, useSaveFollows } from '../../services/interests';
import { useCommonText } from '../../translations/common';
import { useFeedText } from '../../translations/feed';

interface InterestGroupsProps {
  interests: Interest[];
  chosen: string[];
  onToggle: (id: string) => void;
}

function InterestGroups({ interests, chosen, onToggle }: InterestGroupsProps): ReactElement {
  const t = useFeedText();
  const kinds = INTEREST_KINDS.filter(kind => interests.some(interest => interest.kind === kind));
  return (
    <Stack gap={24}>
      <Stack gap={8}>
        <Text variant="h2" heading={2}>
          {t('pick.title')}
        </Text>
        <Text colour="secondary">{t('interests.message', { most: MOST_INTERESTS })}</Text>
      </Stack>
      {kinds.map(kind => (
        <Stack key={kind} gap={4}>
          <Text variant="title" heading={3}>
            {t(`interests.${kind}`)}
          </Text>
          <Row wrap>
            {interests
              .filter(interest => interest.kind === kind)
              .map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  selected={chosen.includes(id)}
                  onPress={() => onToggle(id)}
                  testID="interests-chip-choice"
                />
              ))}
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}

export function InterestsScreen(): ReactElement {
  const t = useFeedText();
  const common = useCommonText();
  const interests = useInterests();
  const follows = useFollows();
  const save = useSaveFollows();
  const [edited, setEdited] = useState<string[]>();
  const [refusal, setRefusal] = useState<string>();
  const chosen = edited ?? follows.data?.interestIds ?? [];
  const offered = follows.data && interests.data?.items;

  const toggle = (id: string): void => {
    const next = chosen.includes(id) ? chosen.filter(other => other !== id) : [...chosen, id];
    if (next.length > MOST_INTERESTS) return setRefusal(t('problems.too_many_interests'));
    setRefusal(undefined);
    setEdited(next);
  };
  const submit = (): void => {
    if (chosen.length === 0) return setRefusal(t('interests.tooFew'));
    save.mutate(chosen, {
      onSuccess: () => goInstead('Feed'),
      onError: error => setRefusal(describeProblem(error)),
    });
  };
  const footer = !!offered?.length && (
    <>
      {!!refusal && <Banner tone="error" message={refusal} />}
      <Text variant="small" colour="muted" align="center" role="status">
        {t('interests.chosen', { count: chosen.length })}
      </Text>
      <Button
        label={common('save')}
        busy={save.isPending}
        onPress={submit}
        testID="interests-button-save"
      />
    </>
  );
  return (
    <Screen title={t('interests.title')} width="form" footer={footer} testID="interests-screen">
      <QueryView
        query={{ ...(interests.data ? follows : interests), data: offered }}
        isEmpty={({ length }) => length === 0}
        empty={
          <Notice
            icon={Sparkles}
            title={t('interests.empty')}
            action={{ label: t('story.home'), onPress: () => goInstead('Feed') }}
          />
        }
      >
        {items => <InterestGroups interests={items} chosen={chosen} onToggle={toggle} />}
      </QueryView>
    </Screen>
  );
}
