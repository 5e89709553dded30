import type { Person } from '@shop/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ruler from 'lucide-react-native/icons/ruler';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import User from 'lucide-react-native/icons/user';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/design-system';
import { go } from '../../../navigation/go';
import { shoppingFor, usePeople } from '../../../services/sizes';
import { colours, space } from '../../../theme';
import { useShopText } from '../../../translations/shop';
import type { Browsing } from '../hooks/use-browsing';
import { countApplied } from '../list-filters';
import type { SheetTopic } from './FilterSheet';
import { Strip } from './Strip';

const QUICK = ['size', 'colour', 'sport', 'category'] as const;

interface FilterBarProps extends Pick<Browsing, 'filters' | 'change' | 'wearers'> {
  onOpen: (topic: SheetTopic) => void;
}

export const FilterBar = memo(function FilterBar({
  filters,
  change,
  wearers,
  onOpen,
}: FilterBarProps): ReactElement {
  const t = useShopText();
  const people = usePeople();
  const choose = (person: Person): void => {
    const chosen = !wearers.includes(person);
    shoppingFor.set(chosen ? person.id : null);
    change({ size: chosen ? person.sizes : [] });
  };
  return (
    <Strip style={styles.bar}>
      <Chip
        icon={SlidersHorizontal}
        label={t('filter.all')}
        count={countApplied(filters) || undefined}
        onPress={() => onOpen('all')}
        testID="list-chip-filters"
      />
      {people.length === 0 && (
        <Chip
          icon={Ruler}
          label={t('filter.ourSizes')}
          onPress={() => go('OurSizes')}
          testID="list-chip-our-sizes"
        />
      )}
      {people.map(person => (
        <Chip
          key={person.id}
          icon={User}
          label={person.nickname}
          selected={wearers.includes(person)}
          onPress={() => choose(person)}
          testID="list-chip-person"
        />
      ))}
      {QUICK.map(name => (
        <Chip
          key={name}
          label={t(`filter.${name}`)}
          trailingIcon={ChevronDown}
          onPress={() => onOpen(name)}
          testID={`list-chip-${name}`}
        />
      ))}
    </Strip>
  );
});

const styles = StyleSheet.create({
  bar: { paddingVertical: space[4], backgroundColor: colours.page },
});
