import {TRACK_NAMES, type Track} from '@college-advisor/contract/enums';
import {PROVINCES, TRACK_LINEAGE, tracksFor} from '@college-advisor/contract/provinces';
import type {Slice} from '../../repositories/imports/lookups';
import {asYear} from '../cells/numbers';
import {asProvince, asTrack} from '../cells/terms';
import type {Row} from '../layout/row';
import type {Field} from '../layout/synonyms';
import type {Session} from './table-kind';

export const SLICE_FIELDS = ['province', 'year', 'track'] as const;

export const sliceName = ({province, year, track}: Slice): string =>
    `${PROVINCES[province].name} ${year} ${TRACK_NAMES[track]}`;

const provinceOf = (row: Row) => {
    const province = row.fact('province', asProvince);
    if (province !== (row.facts.province ?? province)) {
        row.fail(
            'province',
            `${PROVINCES[province].name} contradicts the title or --province. If the column says ` +
                'where the institution is, add --column province=none; otherwise drop the flag ' +
                'or add --ignore-titles',
        );
    }
    return province;
};

/** Files often call 理科 物理 and the reverse. The track that was really sat is stored. */
const trackSat = (row: Row, slice: Omit<Slice, 'track'>, named: Track, session: Session) => {
    const sat = tracksFor(slice.province, slice.year);
    if (sat.includes(named)) {
        return named;
    }
    const track = sat.find(other => TRACK_LINEAGE[other].at(-1) === TRACK_LINEAGE[named].at(-1));
    const fact = `${sliceName({...slice, track: named})} did not exist`;
    if (!track) {
        return row.fail('track', `${fact}; that year's tracks were ${sat.join(' and ')}`);
    }
    session.notes.say(`${fact}, so its rows were stored as ${TRACK_NAMES[track]} (${track}).`);
    return track;
};

/** A row's province, year and track. Null for a stream that the product does not cover. */
export const sliceOf = (row: Row, session: Session): Slice | null => {
    const province = provinceOf(row);
    const year = row.fact('year', asYear);
    if (year !== (session.options.year ?? year)) {
        session.notes.say(`The file's own year ${year} was used instead of --year.`);
    }
    const sat = tracksFor(province, year);
    const named = row.fact('track', asTrack, sat.length === 1 ? sat[0] : undefined);
    if (named === 'other') {
        session.notes.tally('of art, sport or vocational streams passed over', () => row.place());
        return null;
    }
    const track = trackSat(row, {province, year}, named, session);
    return {province, year, track};
};

/** Before its reform Zhejiang marked out of 810; every other scale was today's or lower. */
const fullMark = ({province, year}: Slice): number =>
    province === '33' && year < PROVINCES[province].firstNewExamYear
        ? 810
        : PROVINCES[province].fullMark;

export const checkScore = (row: Row, field: Field, score: number | null, slice: Slice): void => {
    if (score !== null && score > fullMark(slice)) {
        row.fail(
            field,
            `${score} is over ${PROVINCES[slice.province].name}'s full mark of ${fullMark(slice)}; ` +
                'correct the cell or the province',
        );
    }
};
