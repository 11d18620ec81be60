export type ShellRoutes = {
    Onboarding: undefined;
    ProfileEdit: undefined;
    Calendar: undefined;
    Articles: undefined;
    Article: {id: string};
};
