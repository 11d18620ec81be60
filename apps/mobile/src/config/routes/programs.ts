export type ProgramRoutes = {
    Program: {code: string};
    Offerings: {programs: {code: string; name: string}[]};
};
