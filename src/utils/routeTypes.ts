import type {NativeStackScreenProps} from '@react-navigation/native-stack';

/** The routes that navigation/routes.ts declares, for the layers below it. */
export type RootStackParamList = {
  [
    Name in keyof ReactNavigation.RootParamList
  ]: ReactNavigation.RootParamList[Name];
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
