export type MeRoutes = {
    Paywall: {reason?: string} | undefined;
    Family: undefined;
    FamilyJoin: undefined;
    Referrer: undefined;
    Privacy: undefined;
};
