import {useState} from 'react';

import {useDjMatches} from '../../api/djStudio';
import {useDebouncedValue} from '../../utils';

export function useDjNameSearch(initialText = '') {
  const [text, setText] = useState(initialText);
  const name = useDebouncedValue(text.trim());
  const matchesQuery = useDjMatches(name);
  return {
    text,
    setText,
    name,
    matchesQuery,
    /** The matches on screen are those of the text in the field. */
    isCurrent: name === text.trim() && !matchesQuery.isPlaceholderData,
  };
}
