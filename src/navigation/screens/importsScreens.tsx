import {AddLinkedSourceScreen} from '../../features/linkedSources/AddLinkedSourceScreen';
import {LinkedSourceDetailScreen} from '../../features/linkedSources/LinkedSourceDetailScreen';
import {LinkedSourcesScreen} from '../../features/linkedSources/LinkedSourcesScreen';
import type {SourceKind} from '../../features/linkedSources/sourceForm';
import {RootStack} from '../navigators';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      LinkedSources: {djId: string};
      LinkedSourceDetail: {djId: string; sourceId: string};
      AddLinkedSource: {
        djId: string;
        kind?: SourceKind;
        /** The uploaded source that gets a new version. */
        replacedFile?: {name: string; isOwnSchedule: boolean};
      };
    }
  }
}

export const importsScreens = (
  <>
    <RootStack.Screen name="LinkedSources" component={LinkedSourcesScreen} />
    <RootStack.Screen
      name="LinkedSourceDetail"
      component={LinkedSourceDetailScreen}
    />
    <RootStack.Screen
      name="AddLinkedSource"
      component={AddLinkedSourceScreen}
      options={{animation: 'slide_from_bottom'}}
    />
  </>
);
