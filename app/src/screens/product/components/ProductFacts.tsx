import type { Product } from '@shop/contract';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, RichText, Stack, Tappable, Text } from '../../../components/design-system';
import { colours, sizes, space } from '../../../theme';
import { useProductText } from '../../../translations/product';

function Fact({
  title,
  text,
  startsOpen = false,
}: {
  title: string;
  text: string;
  startsOpen?: boolean;
}): ReactElement | null {
  const [open, setOpen] = useState(startsOpen);
  if (!text) return null;
  return (
    <View style={styles.fact}>
      <Tappable
        flat
        label={title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.head}
      >
        <Text weight="medium" style={styles.title}>
          {title}
        </Text>
        <Icon icon={open ? Minus : Plus} size={20} />
      </Tappable>
      {open && (
        <Text variant="small" colour="secondary" style={styles.text}>
          {text}
        </Text>
      )}
    </View>
  );
}

export function ProductFacts({ product }: { product: Product }): ReactElement {
  const t = useProductText();
  return (
    <Stack gap={8}>
      <RichText source={product.description} />
      <View>
        <Fact title={t('materials')} text={product.materials} startsOpen />
        <Fact
          title={t('manufacturer')}
          text={[product.manufacturer, product.safety].filter(Boolean).join('\n\n')}
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  fact: { borderBottomWidth: 1, borderBottomColor: colours.hairline },
  head: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: space[8] },
  title: { flex: 1 },
  text: { paddingBottom: space[16] },
});
