export type AssessmentTables = Record<never, never>;
