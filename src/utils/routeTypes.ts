import type {NativeStackScreenProps} from '@react-navigation/native-stack';

/** Each file in navigation/screens/ adds its routes to `RootParamList`. */
export type RootStackParamList = {
  [
    Name in keyof ReactNavigation.RootParamList
  ]: ReactNavigation.RootParamList[Name];
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
