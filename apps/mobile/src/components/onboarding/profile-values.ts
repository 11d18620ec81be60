import {SUBJECTS, type ScoreMode, type Subject, type Track} from '@college-advisor/contract/enums';
import type {Profile} from '@college-advisor/contract/profile';
import {tracksFor, type ProvinceCode} from '@college-advisor/contract/provinces';
import {numberText, parseNumber} from '../../utils/typed-number';

export interface ProfileValues {
    name: string;
    province: ProvinceCode | undefined;
    track: Track | undefined;
    electives: Subject[];
    scoreMode: ScoreMode;
    estScore: string;
    realScore: string;
    rank: string;
}

const ZHEJIANG = '33';

const fittingTrack = (province: ProvinceCode, examYear: number, track: Track | undefined) => {
    const offered = tracksFor(province, examYear);
    return offered.length === 1 ? offered[0] : offered.find(other => other === track);
};

/** The subject that a 3+1+2 track itself stands for, and that the form therefore does not ask. */
const firstChoiceOf = (track: Track | undefined): Subject | undefined =>
    track === 'physics' || track === 'history' ? track : undefined;

/** The subjects that the student picks from; none for the old arts and science tracks. */
export const electiveChoices = ({
    province,
    track,
}: Pick<ProfileValues, 'province' | 'track'>): Subject[] => {
    const offered = SUBJECTS.filter(subject => subject !== 'technology' || province === ZHEJIANG);
    if (firstChoiceOf(track)) {
        return offered.filter(subject => subject !== 'physics' && subject !== 'history');
    }
    return track === 'comprehensive' ? offered : [];
};

/** Drops a track or subjects that the chosen province and track do not offer. */
export const reconciled = (values: ProfileValues, examYear: number): ProfileValues => {
    const {province} = values;
    const track = province && fittingTrack(province, examYear, values.track);
    const choices = electiveChoices({province, track});
    return {
        ...values,
        track,
        electives: values.electives.filter(subject => choices.includes(subject)),
    };
};

export const valuesOf = (profile: Profile | null, examYear: number): ProfileValues =>
    reconciled(
        {
            name: profile?.name ?? '',
            province: profile?.province,
            track: profile?.track,
            electives: profile?.electives ?? [],
            scoreMode: profile?.scoreMode ?? 'estimate',
            estScore: numberText(profile?.estScore),
            realScore: numberText(profile?.realScore),
            rank: numberText(profile?.rank),
        },
        examYear,
    );

/** The score of the other mode is out of sight, so it is kept as saved, never as half typed. */
export const inputOf = (values: ProfileValues, saved: Profile | null) => {
    const {name, province, track, scoreMode, electives} = values;
    const first = firstChoiceOf(track);
    const kept = saved?.province === province ? saved : null;
    const estimating = scoreMode === 'estimate';
    return {
        name,
        province,
        track,
        scoreMode,
        estScore: estimating ? parseNumber(values.estScore) : kept?.estScore,
        realScore: estimating ? kept?.realScore : parseNumber(values.realScore),
        rank: parseNumber(values.rank),
        juniorRank: kept?.scoreMode === scoreMode ? kept.juniorRank : null,
        electives: first && electives.length > 0 ? [first, ...electives] : electives,
    };
};
