import type { Interest } from '@shop/contract';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Chip, showProblem } from '../../../components/design-system';
import { useFollowOne, useFollows } from '../../../services/interests';

export function FollowChip({ interest: { id, name } }: { interest: Interest }): ReactElement {
  const saved = useFollows().data?.interestIds.includes(id) ?? false;
  const change = useFollowOne(id);
  const followed = change.isPending ? change.variables : saved;
  return (
    <Chip
      label={name}
      icon={followed ? Check : Plus}
      selected={followed}
      onPress={() => change.mutate(!followed, { onError: showProblem })}
      testID="story-chip-follow"
    />
  );
}
