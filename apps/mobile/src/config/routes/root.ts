import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {AssessmentRoutes} from './assessments';
import type {EvaluationRoutes} from './evaluation';
import type {InstitutionRoutes} from './institutions';
import type {MeRoutes} from './me';
import type {PlannerRoutes} from './planner';
import type {ProgramRoutes} from './programs';
import type {RankingRoutes} from './rankings';
import type {ShellRoutes} from './shell';

export const TAB_LABELS = {
    Home: '首页',
    Institutions: '院校',
    Programs: '专业',
    Planner: '智能填报',
    Assessments: '测评',
    Me: '我的',
} as const;
export type TabName = keyof typeof TAB_LABELS;
export const TAB_NAMES = Object.keys(TAB_LABELS) as TabName[];
export type TabRoutes = Record<TabName, undefined>;

type PushedRoutes = ShellRoutes &
    PlannerRoutes &
    EvaluationRoutes &
    RankingRoutes &
    InstitutionRoutes &
    ProgramRoutes &
    AssessmentRoutes &
    MeRoutes;

/** Parameters show in the browser's address bar: keep them to JSON, and to nothing personal. */
export type StackRoutes = PushedRoutes & {Tabs: NavigatorScreenParams<TabRoutes> | undefined};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/**
 * A feature's screens by route name, its tab included. Each is behind a function, so that its code
 * runs when it is first opened and not at launch.
 */
export type Screens = {[Name in keyof PushedRoutes]?: () => ComponentType<ScreenProps<Name>>} & {
    [Name in TabName]?: () => ComponentType;
};
