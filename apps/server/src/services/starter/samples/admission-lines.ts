import {PROVINCES} from '@college-advisor/contract/provinces';
import {groupBy} from '@college-advisor/contract/collections';
import type {AdmissionLineTable} from '../../../repositories/tables/figures';
import {STARTER_IMPORT_ID} from '../../../repositories/tables/imports';
import {batchesOf, cutOffAt} from './batches';
import type {Cohort} from './cohort';
import type {Dice} from './dice';
import type {Intake, Place} from './intakes';

const COLOUR_VISION_CATEGORIES = ['化学类', '化工与制药类', '临床医学类', '药学类', '生物科学类'];

const requirementOf = ({program}: Place) => program.electives ?? '不限';

/** Before the reform every province filed by institution, and no line named electives. */
const rulesOf = ({key: {province, year}}: Cohort, {level}: Intake) => {
    const {firstNewExamYear, filing} = PROVINCES[province];
    const reformed = year >= firstNewExamYear;
    return {reformed, unit: reformed ? filing[level].unit : 'institution'};
};

/** One institution's lines for one year: its programs', and its own or its groups'. */
export const sampleLines = (cohort: Cohort, intake: Intake, dice: Dice): AdmissionLineTable[] => {
    const {province, year, track} = cohort.key;
    const {institutionId, level} = intake;
    const {reformed, unit} = rulesOf(cohort, intake);
    const batch = batchesOf(cohort).find(
        candidate => candidate.level === level && candidate.share >= intake.share,
    );
    if (!batch) {
        return [];
    }
    const yearShare = intake.share * dice.wobble(intake.swing);
    const line = (places: Place[], share: number, groupCode: string | null): AdmissionLineTable => {
        const {score, rank} = cutOffAt(cohort, level, share);
        return {
            province,
            year,
            track,
            importId: STARTER_IMPORT_ID,
            batchName: batch.batchName,
            institutionId,
            groupCode,
            programName: null,
            admissionType: places.some(place => place.jointVenture) ? '中外合作' : null,
            electives: null,
            planCount: places.reduce((sum, place) => sum + place.planCount, 0),
            tuition: null,
            notes: null,
            minScore: score,
            avgScore: cutOffAt(cohort, level, share * 0.85).score,
            minRank: rank,
        };
    };
    const filedTogether = groupBy(intake.places, place =>
        place.jointVenture ? 'jointVenture' : unit === 'group' && requirementOf(place),
    );
    return [...filedTogether.values()].flatMap((places, index) => {
        const groupCode = unit === 'group' ? String(101 + index) : null;
        const drawn = places.map(place => ({
            place,
            share: Math.min(batch.share, yearShare * place.part * dice.wobble(0.02)),
        }));
        const programLines = drawn.map(({place, share}) => ({
            ...line([place], share, groupCode),
            programName: place.program.name,
            electives: reformed ? place.program.electives : null,
            tuition: place.tuition,
            notes: COLOUR_VISION_CATEGORIES.includes(place.program.category)
                ? '不招色盲、色弱'
                : null,
        }));
        if (unit === 'program') {
            return programLines;
        }
        const filingLine = line(places, Math.max(...drawn.map(({share}) => share)), groupCode);
        const electives = unit === 'group' && places[0] ? requirementOf(places[0]) : null;
        return [{...filingLine, electives}, ...programLines];
    });
};
