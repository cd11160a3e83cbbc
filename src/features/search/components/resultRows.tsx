import type {ReactElement} from 'react';

import type {SearchResults} from '../../../api/generated';
import {EventRow} from '../../../components/events/EventRow';
import {BrandRow} from '../../../components/follows/BrandRow';
import {DjRow} from '../../../components/follows/DjRow';
import {HighlightedName} from './HighlightedName';

export const GROUP_TITLES = {djs: 'DJs', events: 'Events', brands: 'Brands'};

/** The groups that are shown as rows. Genres are chips. */
export type RowGroup = keyof typeof GROUP_TITLES;

/** `text` is the search text that produced the results. */
export type TextResults = SearchResults & {text: string};

export function createResultRows(
  results: TextResults,
  group: RowGroup,
): ReactElement[] {
  const highlightName = (name: string) => (
    <HighlightedName name={name} query={results.text} />
  );
  switch (group) {
    case 'djs':
      return results.djs.map(dj => (
        <DjRow key={dj.id} dj={dj} title={highlightName(dj.name)} />
      ));
    case 'events':
      return results.events.map(event => (
        <EventRow
          key={event.id}
          event={event}
          size="small"
          title={highlightName(event.title)}
        />
      ));
    case 'brands':
      return results.brands.map(brand => (
        <BrandRow
          key={brand.id}
          brand={brand}
          title={highlightName(brand.name)}
        />
      ));
  }
}
