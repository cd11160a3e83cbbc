declare global {
  namespace ReactNavigation {
    interface RootParamList {
      DjProfile: {djId: string};
      BrandProfile: {brandId: string};
      VenueProfile: {venueId: string};
    }
  }
}

export const profilesScreens = <></>;
