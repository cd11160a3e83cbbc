import {useNavigation} from '@react-navigation/native';

/** The action of an empty state that returns to the Events tab. */
export function useBrowseEventsAction() {
  const navigation = useNavigation();
  return {
    label: 'Browse events',
    onPress: () => navigation.navigate('Tabs', {screen: 'Events'}, {pop: true}),
  };
}
