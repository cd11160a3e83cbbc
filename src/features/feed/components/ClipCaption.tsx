import truncate from 'lodash/truncate';
import {useState} from 'react';
import {AppText, Sheet, Touchable, useFontScale} from '../../../components';
import {spacing} from '../../../theme';

/** In characters at a font scale of 1. */
const MAX_EXCERPT_LENGTH = 70;

type ClipCaptionProps = {text: string; djName: string};

/** A long caption opens in a sheet, because a feed page cannot scroll. */
export function ClipCaption({text, djName}: ClipCaptionProps) {
  const [isOpen, setIsOpen] = useState(false);
  const maxLength = MAX_EXCERPT_LENGTH / useFontScale();
  const excerpt = truncate(text.replace(/\s+/g, ' '), {
    length: maxLength,
    separator: /[.,]? /,
    omission: '…',
  });
  if (text.length <= maxLength) {
    return <AppText>{excerpt}</AppText>;
  }
  return (
    <>
      <Touchable
        accessibilityLabel={text}
        hitSlop={spacing.xs}
        onPress={() => setIsOpen(true)}>
        <AppText>
          {excerpt}
          <AppText color="textSecondary"> more</AppText>
        </AppText>
      </Touchable>
      <Sheet title={djName} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <AppText selectable>{text}</AppText>
      </Sheet>
    </>
  );
}
