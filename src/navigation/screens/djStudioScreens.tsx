declare global {
  namespace ReactNavigation {
    interface RootParamList {
      DjStudio: undefined;
    }
  }
}

export const djStudioScreens = <></>;
