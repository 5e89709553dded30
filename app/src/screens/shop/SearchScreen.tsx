import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Field, IconButton } from '../../components/design-system';
import { BackButton, Column, Screen } from '../../components/layout';
import { goBack, useParams, useSetParams } from '../../navigation/go';
import { gutter, space } from '../../theme';
import { useShopText } from '../../translations/shop';
import { ProductGrid } from './components/ProductGrid';
import { RangeTabs } from './components/RangeTabs';
import { SearchStart } from './components/SearchStart';
import { SuggestionList } from './components/SuggestionList';
import { useBrowsing } from './hooks/use-browsing';
import { useRecentSearches } from './hooks/use-recent-searches';
import { LONGEST_TEXT, paramsFor, UNFILTERED } from './list-filters';

function SearchResults({ q }: { q: string }): ReactElement {
  const browsing = useBrowsing({ q });
  return <ProductGrid browsing={browsing} lead={<RangeTabs browsing={browsing} />} />;
}

export function SearchScreen(): ReactElement {
  const t = useShopText();
  const params = useParams<'Search'>();
  const setParams = useSetParams<'Search'>();
  const { add } = useRecentSearches();
  const input = useRef<TextInput>(null);
  const q = String(params.q ?? '')
    .trim()
    .slice(0, LONGEST_TEXT);
  // What is being typed; without it the field holds the search whose results are on show.
  const [draft, setDraft] = useState<string>();
  const text = draft ?? q;
  const words = text.trim();
  const showsResults = draft === undefined && q !== '';

  const search = (sought: string): void => {
    if (!sought) return;
    add(sought);
    // Other words make a new list, and filters chosen for the last one could only hide results.
    if (sought !== q) setParams({ ...paramsFor(UNFILTERED), q: sought });
    setDraft(undefined);
    input.current?.blur();
  };
  const clear = (): void => {
    setDraft('');
    input.current?.focus();
  };

  const header = (
    <Column width="wide" style={styles.bar}>
      <BackButton onPress={q && !showsResults ? () => search(q) : goBack} />
      <Field
        ref={input}
        hideLabel
        label={t('search.label')}
        placeholder={t('search.label')}
        icon={Search}
        role="searchbox"
        autoFocus={!q}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LONGEST_TEXT}
        value={text}
        onChangeText={setDraft}
        onSubmitEditing={() => search(words)}
        trailing={
          !!text && (
            <IconButton
              icon={X}
              variant="plain"
              label={t('search.clear')}
              onPress={clear}
              style={styles.clear}
              testID="search-button-clear"
            />
          )
        }
        style={styles.field}
        testID="search-field-words"
      />
    </Column>
  );
  return (
    <Screen
      title={q || t('search.title')}
      header={header}
      width={showsResults ? 'wide' : 'text'}
      scroll={!showsResults}
      testID="search-screen"
    >
      {showsResults ? (
        <SearchResults q={q} />
      ) : words ? (
        <SuggestionList words={words} onSearch={search} />
      ) : (
        <SearchStart onSearch={search} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[12],
    paddingTop: space[12],
    paddingBottom: space[4],
    paddingHorizontal: gutter.grid,
  },
  field: { flex: 1 },
  clear: { marginRight: -space[12] },
});
