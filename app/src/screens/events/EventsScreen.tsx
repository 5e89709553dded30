import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  Notice,
  OfflineBanner,
  QueryView,
  Row,
  Select,
  SkeletonRows,
  Stack,
} from '../../components/design-system';
import { PageEnd, readOn } from '../../components/features/PageEnd';
import { Screen } from '../../components/layout';
import { useRegion } from '../../context/region';
import { useSession } from '../../context/session';
import { usePosition } from '../../hooks/use-position';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { useEventCities, useEvents } from '../../services/events';
import { serverNow } from '../../services/server-clock';
import { gutter, space } from '../../theme';
import { useEventsText } from '../../translations/events';
import { EventRow } from './components/EventRow';
import { homeCity, periodBounds, PERIODS, type Period } from './event-search';

const EVERY_CITY = '*';

export function EventsScreen(): ReactElement {
  const t = useEventsText();
  const { timeZone } = useRegion();
  const { member } = useSession();
  const position = usePosition();
  const cities = useEventCities().data?.items ?? [];
  const [chosenCity, setCity] = useState<string>();
  const [period, setPeriod] = useState<Period>('any');
  const shownCity = chosenCity ?? homeCity(cities, position, member?.city) ?? EVERY_CITY;
  const city = shownCity === EVERY_CITY ? undefined : shownCity;
  const events = useEvents({ city, ...periodBounds(period, timeZone, serverNow()) });
  const refresh = usePullToRefresh(events.refetch);

  const cityOptions = [...new Set([EVERY_CITY, ...cities.map(each => each.city), shownCity])].map(
    value => ({ value, label: value === EVERY_CITY ? t('allCities') : value }),
  );
  const showAll = (): void => {
    setCity(EVERY_CITY);
    setPeriod('any');
  };
  const empty =
    cities.length > 0 ? (
      <Notice
        icon={CalendarDays}
        title={t('empty.filtered')}
        message={t('empty.widen')}
        action={{ label: t('showAll'), onPress: showAll }}
      />
    ) : (
      <Notice icon={CalendarDays} title={t('empty.title')} message={t('empty.message')} />
    );
  return (
    <Screen title={t('title')} scroll={false} testID="events-screen">
      <FlatList
        data={events.data?.pages.flatMap(page => page.items)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EventRow event={item} />}
        ListHeaderComponent={
          <Stack>
            {events.data && <OfflineBanner updatedAt={events.dataUpdatedAt} />}
            <Row wrap style={styles.filters}>
              <Stack style={styles.filter}>
                <Select
                  label={t('city')}
                  options={cityOptions}
                  value={shownCity}
                  onChange={setCity}
                  testID="events-select-city"
                />
              </Stack>
              <Stack style={styles.filter}>
                <Select
                  label={t('date')}
                  options={PERIODS.map(value => ({ value, label: t(`period.${value}`) }))}
                  value={period}
                  onChange={setPeriod}
                  testID="events-select-date"
                />
              </Stack>
            </Row>
          </Stack>
        }
        ListEmptyComponent={
          <QueryView query={events} skeleton={<SkeletonRows height={104} />}>
            {() => empty}
          </QueryView>
        }
        ListFooterComponent={<PageEnd query={events} />}
        onEndReached={() => readOn(events)}
        contentContainerStyle={styles.list}
        {...refresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space[20], paddingHorizontal: gutter.sheet },
  filters: { alignItems: 'flex-start' },
  filter: { flexGrow: 1, flexBasis: 160 },
});
