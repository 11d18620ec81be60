import type {Batch} from '@college-advisor/contract/enums';
import type {Profile} from '@college-advisor/contract/profile';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {KINDS, type Kind} from '@college-advisor/core/prediction/cut';
import {rowsOf, textAt} from '@college-advisor/core/prediction/histories';
import type {Caller} from '../accounts/caller';
import {requireProfile} from '../accounts/profile';
import type {Context} from '../context';
import {chanceOf, detailOf, type Applicant} from './chances';
import {DATA_NOTICES} from './data-notices';
import {lineOpenTo} from './electives';
import {hasLineKey, ordinaryRow, tableOf, type LineRef} from './line-keys';
import {loadMarket, type OpenMarket} from './markets';
import {noticesFrom} from './notice-rule';
import {resultsFor, type ResultQuery} from './results';
import {positionOf, standingIn} from './standing';
import {STUDENT_NOTICES} from './student-notices';

const NOTICES = [...DATA_NOTICES, ...STUDENT_NOTICES];

/** An institution's lines of one kind, plain ordinary ones first. */
const linesOf = (open: OpenMarket, id: string, kind: Kind): LineRef[] => {
    const table = tableOf(open, kind);
    const labelled = (row: number) => Number(textAt(table, 'label', row) !== null);
    return rowsOf(table, id)
        .sort((a, b) => labelled(a) - labelled(b))
        .map(row => ({kind, row}));
};

const lookUps = (applicant: Applicant) => {
    const {open, subjects} = applicant;
    const detail = (line: LineRef | undefined) => (line ? detailOf(applicant, line) : null);
    const detailsAt = (kind: Kind) => (id: string) =>
        linesOf(open, id, kind).map(line => detailOf(applicant, line));
    return {
        /** The institution's ordinary line or, if that rules the student out, a group's. */
        institution: (id: string) => {
            const row = ordinaryRow(open, id);
            return row === undefined ? null : detail(lineOpenTo(open, row, subjects));
        },
        line: (id: string, lineKey: string) =>
            detail(
                KINDS.flatMap(kind => linesOf(open, id, kind)).find(line =>
                    hasLineKey(open, line, lineKey),
                ),
            ),
        linesAt: detailsAt('institutions'),
        groupsAt: detailsAt('groups'),
        programsAt: detailsAt('programs'),
        /** Without each year's figures, and so cheaper. */
        chancesAt: (id: string, kind: Kind, keep = (_baseName: string) => true) =>
            linesOf(open, id, kind)
                .filter(({row}) => keep(textAt(tableOf(open, kind), 'baseName', row) ?? ''))
                .map(line => chanceOf(applicant, line)),
    };
};

export const forecastFor = async (context: Context, profile: Profile, batch: Batch) => {
    const open = await loadMarket(context, profile, batch);
    const {market, sample} = open;
    const province = PROVINCES[profile.province];
    const standing = standingIn(open, profile);
    const applicant = {open, position: positionOf(standing), subjects: profile.electives};
    /** Program and institution lines can end in different years. */
    const basisOf = (kind: Kind) => {
        const histories = tableOf(open, kind);
        const notices = noticesFrom(NOTICES, {open, profile, province, standing, histories});
        return {standing, sample, yearsUsed: histories.years, notices};
    };
    return {
        open,
        profile,
        batch,
        examYear: market.examYear,
        dataVersion: open.version,
        drift: market.batches[batch].drift,
        standing,
        sample,
        basisOf,
        ...lookUps(applicant),
        results: (query: ResultQuery) => resultsFor(applicant, query),
    };
};
export type Forecast = Awaited<ReturnType<typeof forecastFor>>;

/** The caller's chances in one batch: the one source of every probability. It has no VIP gate. */
export const openForecast = async (context: Context, caller: Caller, batch: Batch) =>
    forecastFor(context, await requireProfile(context, caller), batch);
