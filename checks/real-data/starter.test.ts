import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {OWNERSHIP_NAMES, LEVEL_NAMES} from '@college-advisor/contract/institution-traits';
import {findProvince} from '@college-advisor/contract/provinces';
import {parse} from 'csv-parse/sync';
import {describe, expect, it} from 'vitest';
import {asCity} from '../../apps/server/src/import/cells/terms';
import {institutionIdFor} from '../../apps/server/src/services/institution-id';
import * as starter from '../../apps/server/src/services/starter/starter-rows';
import {SHARED_DIR} from '../support/shared-dir';

const readTable = (file: string): Record<string, string>[] => {
    const bytes = readFileSync(join(SHARED_DIR, 'data', file));
    return parse(file.endsWith('.gz') ? gunzipSync(bytes) : bytes, {columns: true, bom: true});
};

const names = new Map(starter.institutionRows().map(({id, name}) => [id, name]));
const nameOf = (row: {institutionId: string}) => names.get(row.institutionId);
const nameToday = (row: Record<string, string>) =>
    names.get(institutionIdFor(row.current_name || row.institution || ''));

/** The starter's statements that the published data does not make. */
const unconfirmed = (stated: unknown[][], published: unknown[][]) => {
    const confirmed = new Set(published.map(facts => facts.join('|')));
    return stated.map(facts => facts.join('|')).filter(facts => !confirmed.has(facts));
};

const BADGE_COLUMNS = {
    '985': 'is_985',
    '211': 'is_211',
    doubleFirstClass: 'is_double_first_class',
    strongFoundation: 'strong_foundation',
    ministryRun: 'ministry_run',
    centralMinistry: 'central_ministry',
    graduateSchool: 'graduate_school',
};

describe('the starter agrees with the published data', () => {
    const institutions = readTable('institutions.csv');

    it('on institutions', () => {
        const stated = starter
            .institutionRows()
            .map(row => [
                row.name,
                row.province,
                row.city,
                row.type,
                LEVEL_NAMES[row.level],
                OWNERSHIP_NAMES[row.ownership],
                row.doubleHighTier,
            ]);
        const published = institutions.map(row => [
            row.name,
            findProvince(row.province ?? '')?.code,
            asCity(row.city ?? ''),
            row.type,
            row.level,
            row.ownership,
            row.double_high,
        ]);
        expect(unconfirmed(stated, published)).toEqual([]);
    });

    it.each(Object.entries(BADGE_COLUMNS))('on who holds the badge %s', (badge, column) => {
        const stated = starter
            .institutionRows()
            .filter(row => JSON.parse(row.badges).includes(badge));
        const published = institutions.filter(
            row => row[column] === '1' && names.has(institutionIdFor(row.name ?? '')),
        );
        expect(stated.map(row => row.name).sort()).toEqual(published.map(row => row.name).sort());
    });

    it('on former names', () => {
        // The Ministry's lists, from which the renames come, leave out military universities.
        const stated = starter
            .formerNameRows()
            .filter(row => !row.name.includes('军医'))
            .map(row => [row.name, nameOf(row)]);
        const published = readTable('renames.csv').map(row => [row.former_name, row.name]);
        expect(unconfirmed(stated, published)).toEqual([]);
    });

    it.each([
        'name',
        'discipline',
        'category',
        'degree',
        'years',
        'electives',
        'addedYear',
        'isNew',
    ] as const)('on the %s of programs, wherever both give one', field => {
        const column = {addedYear: 'added_year', isNew: 'new_since_2023'}[field as string] ?? field;
        const published = new Map(readTable('programs.csv').map(row => [row.code, row[column]]));
        const differing = starter
            .programRows()
            .map(row => [row.code, row[field], published.get(row.code)] as const)
            .filter(
                ([, ours, theirs]) =>
                    ours !== null &&
                    theirs !== '' &&
                    !theirs?.split(/[/,]/u).includes(String(ours)),
            );
        expect(differing.map(facts => facts.join('|'))).toEqual([]);
    });

    it('on graduate disciplines', () => {
        const facts = (row: Record<string, unknown>) => [
            row.code,
            row.name,
            row.discipline,
            row.kind,
        ];
        expect(
            unconfirmed(
                starter.graduateDisciplineRows().map(facts),
                readTable('graduate-disciplines.csv').map(facts),
            ),
        ).toEqual([]);
    });

    it('on discipline grades', () => {
        const stated = starter
            .gradeRows()
            .map(row => [row.disciplineCode, row.discipline, nameOf(row), row.grade]);
        const published = readTable('discipline-evaluations.csv').map(row => [
            row.discipline_code,
            row.discipline,
            nameToday(row),
            row.grade,
        ]);
        expect(unconfirmed(stated, published)).toEqual([]);
    });

    it('on rankings', () => {
        const stated = starter
            .rankingRows()
            .map(row => [row.ranking, row.year, row.scope, nameOf(row), row.rank, row.overallRank]);
        const published = readTable('rankings.csv.gz').map(row => [
            row.ranking,
            row.year,
            row.scope,
            nameToday(row),
            row.rank,
            row.overall_rank,
        ]);
        expect(unconfirmed(stated, published)).toEqual([]);
    });

    it('on cities', () => {
        const facts = (row: Record<string, unknown>) => [
            row.ranking,
            row.year,
            row.city,
            row.rank,
            row.tier,
        ];
        expect(
            unconfirmed(starter.cityRows().map(facts), readTable('city-rankings.csv').map(facts)),
        ).toEqual([]);
    });

    it('on first-class disciplines, giving whole lists', () => {
        const stated = starter.firstClassRows().map(row => [nameOf(row), row.discipline]);
        const published = readTable('first-class-disciplines.csv')
            .map(row => [nameToday(row), row.discipline])
            .filter(([name]) => stated.some(([listed]) => listed === name));
        expect([...unconfirmed(stated, published), ...unconfirmed(published, stated)]).toEqual([]);
    });

    it('on double-high groups', () => {
        const stated = starter
            .doubleHighRows()
            .map(row => [nameOf(row), row.tier, row.programGroup]);
        const published = readTable('double-high-groups.csv').map(row => [
            nameToday(row),
            row.tier,
            row.program_group,
        ]);
        expect(unconfirmed(stated, published)).toEqual([]);
    });
});
