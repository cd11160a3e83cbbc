declare global {
  namespace ReactNavigation {
    interface RootParamList {
      EventDetail: {eventId: string; section?: 'lineup'};
      ClipViewer: {djId: string; clipId: string};
      Flyer: {url: string; title: string};
    }
  }
}

export const eventsScreens = <></>;
