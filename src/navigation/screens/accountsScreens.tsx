declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Welcome: {token?: string} | undefined;
      Profile: undefined;
      DiscoverDjs: undefined;
      CityPicker: undefined;
    }
  }
}

export const signedOutScreens = <></>;

export const onboardingScreens = <></>;

export const accountScreens = <></>;
