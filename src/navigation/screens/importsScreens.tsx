declare global {
  namespace ReactNavigation {
    interface RootParamList {
      LinkedSources: {djId: string};
    }
  }
}

export const importsScreens = <></>;
