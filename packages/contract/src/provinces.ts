import {z} from 'zod';
import type {Batch, Track} from './enums';
import {PROVINCE_RULES, type ExamScheme, type FilingUnit} from './province-rules';

export type ProvinceCode = keyof typeof PROVINCE_RULES;
export const PROVINCE_CODES = Object.keys(PROVINCE_RULES) as ProvinceCode[];
export const provinceSchema = z.enum(PROVINCE_CODES, {error: '请选择省份'});

export interface FilingRule {
    unit: FilingUnit;
    /** How many choices the official form holds. */
    choices: number;
    programsPerChoice: number;
    /** Whether a choice has a 服从调剂 switch. */
    reassignment: boolean;
}

export interface Province {
    code: ProvinceCode;
    name: string;
    scheme: ExamScheme;
    firstNewExamYear: number;
    /** Null where 一批 and 二批 are still filed separately. */
    batchesMergedYear: number | null;
    fullMark: number;
    filing: Record<Batch, FilingRule>;
    /** Published data is incomplete and the reform date is only reported: Xinjiang and Tibet. */
    lessReliable: boolean;
    /** Junior entry is ranked on the three core subjects alone, so the main rank does not apply. */
    separateJuniorScale: boolean;
}

const LESS_RELIABLE: readonly ProvinceCode[] = ['54', '65'];
const SEPARATE_JUNIOR_SCALE: readonly ProvinceCode[] = ['11', '12', '31'];

const filingRule = (unit: FilingUnit, choices: number, programs: number): FilingRule => ({
    unit,
    choices,
    programsPerChoice: unit === 'program' ? 1 : programs,
    reassignment: unit !== 'program',
});

const describe = (code: ProvinceCode): Province => {
    const [name, scheme, firstNewExamYear, batchesMergedYear, fullMark, bachelor, junior] =
        PROVINCE_RULES[code];
    return {
        code,
        name,
        scheme,
        firstNewExamYear,
        batchesMergedYear,
        fullMark,
        filing: {
            bachelor: filingRule(bachelor[0], bachelor[1], bachelor[2]),
            junior: filingRule(junior[0], junior[1], bachelor[2]),
        },
        lessReliable: LESS_RELIABLE.includes(code),
        separateJuniorScale: SEPARATE_JUNIOR_SCALE.includes(code),
    };
};

export const PROVINCES = Object.fromEntries(
    PROVINCE_CODES.map(code => [code, describe(code)]),
) as Record<ProvinceCode, Province>;

/** The province that a code (`41`, `410000`) or a name (`河南`, `河南省`) stands for. */
export const findProvince = (text: string): Province | undefined =>
    Object.values(PROVINCES).find(
        ({code, name}) =>
            text === code ||
            text === `${code}0000` ||
            text.replace(/(省|市|(壮族|回族|维吾尔)?自治区)$/u, '') === name,
    );

/** The tracks sat in a province in an exam year. An unconfirmed reform offers old and new. */
export const tracksFor = (code: ProvinceCode, examYear: number): Track[] => {
    const {scheme, firstNewExamYear, lessReliable} = PROVINCES[code];
    const legacy: Track[] = ['science', 'arts'];
    if (examYear < firstNewExamYear) {
        return legacy;
    }
    if (scheme === '3+3') {
        return ['comprehensive'];
    }
    return lessReliable ? ['physics', 'history', ...legacy] : ['physics', 'history'];
};

/** The tracks whose records make up a track's history: physics continues science, history arts. */
export const TRACK_LINEAGE: Record<Track, readonly Track[]> = {
    physics: ['physics', 'science'],
    history: ['history', 'arts'],
    science: ['science'],
    arts: ['arts'],
    comprehensive: ['comprehensive'],
};
