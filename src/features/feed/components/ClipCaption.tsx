import truncate from 'lodash/truncate';
import {useState} from 'react';
import {AppText, Touchable} from '../../../components';

const COLLAPSED_LENGTH = 70;

/** A long caption starts collapsed, so that it does not cover the clip. */
export function ClipCaption({text}: {text: string}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = truncate(text, {
    length: COLLAPSED_LENGTH,
    separator: ' ',
    omission: '…',
  });
  if (excerpt === text) {
    return <AppText numberOfLines={5}>{text}</AppText>;
  }
  return (
    <Touchable
      accessibilityLabel={text}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}>
      <AppText numberOfLines={8}>
        {isExpanded ? text : excerpt}
        <AppText color="textSecondary">
          {isExpanded ? ' less' : ' more'}
        </AppText>
      </AppText>
    </Touchable>
  );
}
