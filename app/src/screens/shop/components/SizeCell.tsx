import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable, Text, type TappableProps } from '../../../components/design-system';
import { colours, radius, space } from '../../../theme';
import { useCountText } from '../hooks/use-count-text';

/** The count stands beneath, since beside a size such as 4 it would read as part of the figure. */
export function SizeCell({
  label,
  count,
  ...rest
}: TappableProps & { count: number }): ReactElement {
  const counted = useCountText();
  const { selected } = rest;
  return (
    <Tappable
      role="checkbox"
      label={`${label}, ${counted('list.products', count)}`}
      style={[styles.cell, selected && styles.selected]}
      {...rest}
    >
      <Text variant="title" colour={selected ? 'onInk' : 'ink'}>
        {label}
      </Text>
      <Text variant="caption" colour={selected ? 'onInk' : 'muted'}>{`(${count})`}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minWidth: 64,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: space[8],
    paddingVertical: space[4],
    borderRadius: radius.tile,
    backgroundColor: colours.tile,
  },
  selected: { backgroundColor: colours.muted },
});
