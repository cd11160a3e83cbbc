import {MapScreen} from '../../features/map/MapScreen';
import type {RowGroup} from '../../features/search/components/resultRows';
import {GenreDetailScreen} from '../../features/search/GenreDetailScreen';
import {SearchGroupScreen} from '../../features/search/SearchGroupScreen';
import {SearchScreen} from '../../features/search/SearchScreen';
import {RootStack, Tab} from '../navigators';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      GenreDetail: {genreId: string};
      SearchGroup: {group: RowGroup; text: string};
    }
  }
}

export const discoveryTabs = (
  <>
    <Tab.Screen name="Map" component={MapScreen} />
    <Tab.Screen name="Search" component={SearchScreen} />
  </>
);

export const discoveryScreens = (
  <>
    <RootStack.Screen name="GenreDetail" component={GenreDetailScreen} />
    <RootStack.Screen name="SearchGroup" component={SearchGroupScreen} />
  </>
);
