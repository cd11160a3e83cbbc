import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {
  Keyboard,
  StyleSheet,
  View,
  type ScrollViewInstance,
} from 'react-native';

import {ScrollScreen, SearchField} from '../../components';
import {useIsLargeText} from '../../components/layout/useIsLargeText';
import {TabHeader} from '../../components/shell/TabHeader';
import {spacing} from '../../theme';
import {useDebouncedValue} from '../../utils';
import {GroupedResults} from './components/GroupedResults';
import {SearchSuggestions} from './components/SearchSuggestions';
import {useRecentSearches} from './useRecentSearches';

const MIN_TEXT_LENGTH = 2;
const MAX_TEXT_LENGTH = 100;

export function SearchScreen() {
  const [input, setInput] = useState('');
  const text = useDebouncedValue(input.trim());
  const isSearching = text.length >= MIN_TEXT_LENGTH;
  const {addRecentSearch} = useRecentSearches();
  const isLargeText = useIsLargeText();
  const scrollRef = useRef<ScrollViewInstance>(null);
  useScrollToTop(scrollRef);

  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [text]);

  function finishSearch() {
    Keyboard.dismiss();
    if (input.trim().length >= MIN_TEXT_LENGTH) {
      addRecentSearch(input.trim());
    }
  }

  // Opening any result blurs this screen.
  const navigation = useNavigation();
  const handleBlur = useEffectEvent(finishSearch);
  useEffect(
    () => navigation.addListener('blur', () => handleBlur()),
    [navigation],
  );

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={
        <>
          <TabHeader title="Search" overline="All cities" />
          <View style={styles.field}>
            <SearchField
              placeholder={
                isLargeText ? 'DJs, events…' : 'DJs, events, genres, brands'
              }
              accessibilityLabel="Search"
              maxLength={MAX_TEXT_LENGTH}
              value={input}
              onChangeText={setInput}
              onSubmitEditing={finishSearch}
            />
          </View>
        </>
      }>
      {isSearching ? (
        <GroupedResults text={text} />
      ) : (
        <SearchSuggestions onSearch={setInput} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  field: {paddingTop: spacing.flyerGap, paddingHorizontal: spacing.gutter},
});
