import {AppText} from '../../../components';

/** A longer name would break inside a word in the `display` variant. */
const MAX_DISPLAY_LENGTH = 20;

type DjNameProps = {name: string; align?: 'center'};

export function DjName({name, align}: DjNameProps) {
  return (
    <AppText
      role="heading"
      variant={name.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
      align={align}>
      {name}
    </AppText>
  );
}
