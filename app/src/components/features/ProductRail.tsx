import type { ProductCard as Card } from '@shop/contract';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/use-layout';
import { gutter, space } from '../../theme';
import { Button, Row, Stack, Text, type Action } from '../design-system';
import { ProductCard } from './ProductCard';

interface ProductRailProps {
  title: string;
  cards: readonly Card[];
  action?: Action;
}

/** A row that scrolls sideways and reaches past the page's margins. Part of a card shows that it does. */
export function ProductRail({ title, cards, action }: ProductRailProps): ReactElement | null {
  const { contentWidth, columns, isPhone } = useLayout();
  if (cards.length === 0) return null;
  const width = Math.round((contentWidth - gutter.grid) / (columns + (columns > 2 ? 1.4 : 0.4)));
  return (
    <Stack gap={8}>
      <Row spread style={styles.head}>
        <Text variant="h3" heading={2} style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="text" compact {...action} />}
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={!isPhone}
        style={styles.rail}
        contentContainerStyle={styles.cards}
      >
        {cards.map(card => (
          <ProductCard key={card.id} card={card} width={width} />
        ))}
      </ScrollView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space[4] },
  title: { flexShrink: 1 },
  rail: { marginHorizontal: -gutter.grid },
  cards: { paddingHorizontal: gutter.grid, gap: space[4] },
});
