import { SIZE_SCALES, type Facets, type FacetValue, type Language } from '@shop/contract';
import groupBy from 'lodash/groupBy';
import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Row, Stack, Text } from '../../../components/design-system';
import { useRegion } from '../../../context/region';
import { colours, radius, space } from '../../../theme';
import { useShopText } from '../../../translations/shop';
import { SizeCell } from './SizeCell';
import { toggled, type FacetName, type Filters } from '../list-filters';

type Option = FacetValue & { swatch?: string };

interface Group {
  heading?: string;
  options: Option[];
}

/** A group for each top category that has others beneath it, then the rest together. */
function categoryGroups(categories: Facets['category']): Group[] {
  const families: Option[][] = [];
  for (const category of categories) {
    if (category.parent === null) families.push([]);
    families.at(-1)?.push(category);
  }
  const groups = families.flatMap(([top, ...beneath]) => {
    if (!top || beneath.length === 0) return [];
    const all = { ...top, label: useShopText.t('range.all') };
    return { heading: top.label, options: [all, ...beneath] };
  });
  const lone = families.filter(({ length }) => length === 1).flat();
  return lone.length > 0 ? [...groups, { options: lone }] : groups;
}

function groupsOf(name: FacetName, facets: Facets, language: Language): Group[] {
  if (name === 'category') return categoryGroups(facets.category);
  if (name !== 'size') return [{ options: facets[name] }];
  const scales = groupBy(facets.size, ({ scale }) => SIZE_SCALES[scale].name[language]);
  return Object.entries(scales).map(([heading, options]) => ({ heading, options }));
}

// A sheet can hold a hundred of these, and a tap changes few of them.
const OptionChip = memo(function OptionChip({
  name,
  value,
  label,
  count,
  swatch,
  selected,
  onToggle,
}: Option & {
  name: FacetName;
  selected: boolean;
  onToggle: (value: string) => void;
}): ReactElement {
  const shared = {
    label,
    count,
    selected,
    onPress: () => onToggle(value),
    testID: `filter-${name}-${value}`,
  };
  if (name === 'size') return <SizeCell {...shared} />;
  return (
    <Chip
      role="checkbox"
      {...shared}
      leading={!!swatch && <View style={[styles.swatch, { backgroundColor: swatch }]} />}
    />
  );
});

interface FacetChoicesProps {
  name: FacetName;
  facets: Facets;
  chosen: string[];
  onChange: (change: Partial<Filters>) => void;
}

export function FacetChoices({ name, facets, chosen, onChange }: FacetChoicesProps): ReactElement {
  const { language } = useRegion();
  const latest = useRef(chosen);
  useLayoutEffect(() => void (latest.current = chosen));
  const toggle = useCallback(
    (value: string) => onChange({ [name]: toggled(latest.current, value) }),
    [name, onChange],
  );
  return (
    <Stack>
      {groupsOf(name, facets, language).map(({ heading, options }, index) => (
        <Stack key={heading ?? index} gap={4} role="group" aria-label={heading}>
          {!!heading && (
            <Text variant="small" colour="muted">
              {heading}
            </Text>
          )}
          <Row wrap style={name !== 'size' && styles.options}>
            {options.map(option => (
              <OptionChip
                key={option.value}
                {...option}
                name={name}
                selected={chosen.includes(option.value)}
                onToggle={toggle}
              />
            ))}
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  options: { rowGap: 2 },
  swatch: {
    width: space[20],
    height: space[20],
    marginLeft: -space[8],
    marginRight: space[4],
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colours.page,
  },
});
