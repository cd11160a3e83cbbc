declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PromoterStudio: undefined;
      EventEditor: {eventId?: string} | undefined;
    }
  }
}

export const promoterScreens = <></>;
