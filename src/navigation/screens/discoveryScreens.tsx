declare global {
  namespace ReactNavigation {
    interface RootParamList {
      GenreDetail: {genreId: string};
    }
  }
}

export const discoveryTabs = <></>;

export const discoveryScreens = <></>;
