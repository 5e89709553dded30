import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Range } from '@shop/contract';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tappable, Text, TopTabs } from '../../components/design-system';
import { Column, Screen } from '../../components/layout';
import { go } from '../../navigation/go';
import { colours, gutter, radius, sizes, space } from '../../theme';
import { useShopText } from '../../translations/shop';
import { RangeLanding } from './components/RangeLanding';
import type { RangeParams } from './routes';

const Ranges = createBottomTabNavigator<RangeParams>();

const RANGE_OF: Record<keyof RangeParams, Range> = { Women: 'women', Men: 'men', Kids: 'kids' };
const NAMES = Object.keys(RANGE_OF) as (keyof RangeParams)[];

function RangeBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const t = useShopText();
  const tabs = NAMES.map(value => ({
    value,
    label: t(`range.${RANGE_OF[value]}`),
    testID: `shop-tab-${RANGE_OF[value]}`,
  }));
  return (
    <View style={styles.rule}>
      <TopTabs
        label={t('range.label')}
        tabs={tabs}
        value={NAMES[state.index] ?? 'Women'}
        onChange={name => navigation.navigate(name)}
      />
    </View>
  );
}

function ShopHeader(): ReactElement {
  const t = useShopText();
  return (
    <Column width="wide" style={styles.header}>
      <Text variant="h2" heading={1}>
        {t('title')}
      </Text>
      <Tappable
        flat
        label={t('search.label')}
        onPress={() => go('Search')}
        style={styles.search}
        testID="shop-button-search"
      >
        <Icon icon={Search} size={20} colour="muted" />
        <Text colour="muted" numberOfLines={1}>
          {t('search.label')}
        </Text>
      </Tappable>
    </Column>
  );
}

const rangeBar = (props: BottomTabBarProps): ReactElement => <RangeBar {...props} />;

export function ShopScreen(): ReactElement {
  const t = useShopText();
  return (
    <Screen
      title={t('title')}
      header={<ShopHeader />}
      width="wide"
      scroll={false}
      testID="shop-screen"
    >
      <Ranges.Navigator
        tabBar={rangeBar}
        backBehavior="none"
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        {NAMES.map(name => (
          <Ranges.Screen key={name} name={name}>
            {() => <RangeLanding range={RANGE_OF[name]} />}
          </Ranges.Screen>
        ))}
      </Ranges.Navigator>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space[20],
    paddingTop: space[12],
    paddingBottom: space[4],
    paddingLeft: gutter.sheet,
    paddingRight: gutter.grid,
  },
  search: {
    flex: 1,
    maxWidth: 420,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[8],
    paddingHorizontal: space[16],
    borderRadius: radius.full,
    backgroundColor: colours.tile,
  },
  rule: { paddingHorizontal: gutter.sheet, borderBottomWidth: 1, borderColor: colours.hairline },
});
