import type {AdmissionType} from '@college-advisor/contract/line-traits';
import type {ResultFilters, ResultView} from '@college-advisor/contract/prediction';
import {
    foldForSearch,
    institutionMatcher,
    keywordMatcher,
} from '@college-advisor/core/institution-filter';
import {memoise} from '@college-advisor/core/names/memoise';
import {rowsOf} from '@college-advisor/core/prediction/histories';
import type {Histories} from '@college-advisor/core/prediction/market';
import {keepWhere, selectAll, type Selection} from '@college-advisor/core/results/selection';
import {perObject} from '../per-object';
import type {Applicant} from './chances';
import {admits} from './electives';
import {tableOf} from './line-keys';

/** Lines for a few programs only. As rows they would pass for the whole institution's. */
const PART_OF_INSTITUTION = /^(护理类|航海类|单列专业|联合培养)$/u;

const folded = memoise(foldForSearch);

const ofTypes = (table: Histories, special: readonly AdmissionType[]): Selection => {
    const selection = selectAll(table);
    keepWhere(selection, table, 'type', type => type === 'ordinary' || special.includes(type));
    return selection;
};

/** Nearly every request starts from these rows, so they are found once and copied. */
const ordinaryRows = perObject((table: Histories) => ofTypes(table, []));

export const isSet = (filter: string | unknown[] | undefined): boolean => Boolean(filter?.length);

/** The rows of a view that pass the filters. Programs that the electives rule out are dropped. */
export const selectRows = (
    applicant: Applicant,
    view: ResultView,
    filters: ResultFilters,
): Selection => {
    const {open, subjects} = applicant;
    const {admissionTypes = [], stage, program, ...ofInstitutions} = filters;
    const table = tableOf(open, view);
    const selection =
        admissionTypes.length > 0 ? ofTypes(table, admissionTypes) : ordinaryRows(table).slice();
    if (view === 'institutions' && !admissionTypes.includes('other')) {
        keepWhere(selection, table, 'label', label => !PART_OF_INSTITUTION.test(label ?? ''));
    }
    if (stage) {
        // Many tables do not say which of the two batches a line is in; those lines stay.
        keepWhere(selection, table, 'stage', own => own === null || own === stage);
    }
    if (Object.values(ofInstitutions).some(isSet)) {
        const matches = institutionMatcher(ofInstitutions);
        keepWhere(selection, table, 'institutionId', id => {
            const institution = open.catalogue.institutions.get(id);
            return institution !== undefined && matches(institution);
        });
    }
    if (view === 'programs' && subjects.length > 0) {
        keepWhere(selection, table, 'electives', admits(subjects));
    }
    if (program && view === 'programs') {
        const matches = keywordMatcher(program);
        keepWhere(selection, table, 'name', name => matches(folded(name ?? '')));
    } else if (program) {
        const offered = selectRows(applicant, 'programs', {admissionTypes, program});
        const programs = tableOf(open, 'programs');
        keepWhere(selection, table, 'institutionId', id =>
            rowsOf(programs, id).some(row => offered[row]),
        );
    }
    return selection;
};
