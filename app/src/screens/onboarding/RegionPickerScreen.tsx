import type { ShopInfo } from '@shop/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getCountry } from 'react-native-localize';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, RadioList, Row, Stack, Text } from '../../components/design-system';
import { Column } from '../../components/layout';
import { useLayout } from '../../hooks/use-layout';
import { useLanguage } from '../../i18n/use-language';
import { setPageTitle } from '../../services/device/page';
import { colours, gutter, radius, space } from '../../theme';
import { useOnboardingText } from '../../translations/onboarding';
import { TrackArt } from './components/TrackArt';
import { suggestRegion } from './suggest-region';

interface RegionPickerProps {
  shop: ShopInfo;
  onDone: (choice: { regionCode: string; join: boolean }) => void;
}

export function RegionPickerScreen({ shop, onDone }: RegionPickerProps): ReactElement {
  const t = useOnboardingText();
  const { isWide } = useLayout();
  const [regionCode, setRegionCode] = useState(
    () => suggestRegion(shop.regions, getCountry())?.code ?? '',
  );
  useLanguage(shop.regions.find(({ code }) => code === regionCode)?.language);
  useEffect(() => setPageTitle(shop.name), [shop.name]);

  const options = shop.regions.map(({ code, name, currency, language }) => ({
    value: code,
    label: name,
    trailing: `${currency} · ${t(`language.${language}`)}`,
    testID: `onboarding-region-${code}`,
  }));
  const hero = (
    <View style={[styles.hero, isWide && styles.heroWide]}>
      <TrackArt />
      <Text variant={isWide ? 'h1' : 'h3'} weight="bold">
        {shop.name}
      </Text>
    </View>
  );
  const actions = (
    <Row>
      <Button
        variant="outlined"
        label={t('skip')}
        onPress={() => onDone({ regionCode, join: false })}
        style={styles.action}
        testID="onboarding-button-skip"
      />
      <Button
        label={t('join')}
        onPress={() => onDone({ regionCode, join: true })}
        style={styles.action}
        testID="onboarding-button-join"
      />
    </Row>
  );
  return (
    <SafeAreaView
      role="main"
      testID="onboarding-screen"
      style={[styles.fill, isWide && styles.split]}
    >
      {isWide && hero}
      <ScrollView style={styles.fill} contentContainerStyle={styles.scroll}>
        {!isWide && hero}
        <Column width="form" style={styles.form}>
          <Stack gap={8}>
            <Text variant={isWide ? 'display' : 'h1'} heading={1}>
              {t('headline')}
            </Text>
            <Text colour="secondary">{t('pitch')}</Text>
          </Stack>
          <Stack gap={8}>
            <Text variant="title" heading={2}>
              {t('region')}
            </Text>
            <RadioList
              label={t('region')}
              options={options}
              value={regionCode}
              onChange={setRegionCode}
            />
          </Stack>
          {isWide && actions}
        </Column>
      </ScrollView>
      {!isWide && (
        <Column width="form" style={styles.footer}>
          {actions}
        </Column>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flexDirection: 'row' },
  scroll: { flexGrow: 1, justifyContent: 'center' },
  hero: {
    flexGrow: 1,
    minHeight: 150,
    margin: gutter.grid,
    padding: space[16],
    overflow: 'hidden',
    borderRadius: radius.dialog,
    backgroundColor: colours.tile,
  },
  heroWide: { flex: 1.1, padding: space[32] },
  form: { gap: space[20], paddingHorizontal: space[20], paddingVertical: space[8] },
  footer: { paddingHorizontal: space[20], paddingVertical: space[12] },
  action: { flex: 1, paddingHorizontal: space[8] },
});
