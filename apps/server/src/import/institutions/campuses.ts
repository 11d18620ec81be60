import type {ProvinceCode} from '@college-advisor/contract/provinces';
import {groupBy} from '@college-advisor/contract/collections';
import {campusPlaceIn, isAddress} from '@college-advisor/core/names/institution-label';
import {asCity} from '../cells/terms';
import {textList} from '../../services/catalogue';
import {isUnmatched, type Directory, type Institution} from './directory';

/** Towns with well-known campuses, which a small catalogue may have no institution in. */
const CAMPUS_CITIES: Record<string, ProvinceCode> = {
    威海: '37',
    深圳: '44',
    珠海: '44',
    保定: '13',
    秦皇岛: '13',
    苏州: '32',
    宣城: '34',
    盘锦: '21',
    克拉玛依: '65',
};

/** These belong to the university that awards the degree. Grades and rankings measure the seat. */
const SHARED_BADGES = ['985', '211', 'doubleFirstClass', 'ministryRun', 'centralMinistry'];

/** A longer place that is no known city is a misreading, and is reported as an unmatched name. */
const LONGEST_DISTRICT = 3;

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const regionNames = new Intl.DisplayNames('zh', {type: 'region', fallback: 'none'});
const COUNTRIES = new Set(LETTERS.flatMap(a => LETTERS.map(b => regionNames.of(a + b))));

const provincesOfCities = (directory: Directory): Map<string, ProvinceCode> => {
    const placed = directory.all().filter(({city, province}) => city && province);
    const usual = [...groupBy(placed, ({city}) => city!)].map(([city, rows]) => {
        const [most] = [...groupBy(rows, row => row.province!)].sort(
            (a, b) => b[1].length - a[1].length,
        );
        return [city, most![0]] as const;
    });
    return new Map([...Object.entries(CAMPUS_CITIES), ...usual]);
};

/** Finds or makes the row of a campus that admits on its own. */
export class Campuses {
    private readonly cities: Map<string, ProvinceCode>;

    constructor(private readonly directory: Directory) {
        this.cities = provincesOfCities(directory);
    }

    /** The place that a part of a name gives: 威海 for both 威海 and 威海分校. */
    placeIn(part: string): string | null {
        return this.cities.has(part) ? part : campusPlaceIn(part);
    }

    /** A name that runs on from its university's, as 东北大学秦皇岛分校 and 北京大学医学部 do. */
    inName(name: string): Institution | undefined {
        const [, parentName = '', tail = ''] = /^(.+?(?:大学|学院))(.+)$/u.exec(name) ?? [];
        const parent = this.directory.named(parentName);
        if (!parent || isUnmatched(parent)) {
            return undefined;
        }
        const place = campusPlaceIn(tail);
        if (place) {
            return this.at(parent, place, parent.name + tail);
        }
        // Any other 学院 may be an independent college, which shares nothing with its namesake.
        const isMedicalSchool = ['医学部', '医学院'].includes(tail);
        return isMedicalSchool || tail === `${parent.city}医学院`
            ? this.create(parent, parent.name + tail, parent.city ?? '')
            : undefined;
    }

    /** An address adds nothing, unless a campus is already known there. */
    atAddress(parent: Institution, part: string): Institution | undefined {
        return isAddress(part) ? (this.known(parent, asCity(part)) ?? parent) : undefined;
    }

    at(parent: Institution, place: string, name: string): Institution {
        if (place === parent.city || /^校?本部$/u.test(place)) {
            return parent;
        }
        return this.known(parent, place) ?? this.create(parent, name, place);
    }

    /** A listed 分校 is a school of its own: 北京师范大学珠海分校 is not the 珠海校区. */
    private known(parent: Institution, place: string): Institution | undefined {
        const named = (ending: string) =>
            this.directory.withCurrentName(parent.name + place + ending);
        return named('') ?? ['校区', '分校'].map(named).find(row => row && !row.moeCode);
    }

    private create(parent: Institution, name: string, place: string): Institution {
        const {id: parentId, level, type, ownership, authority} = parent;
        const existing = this.directory.withCurrentName(name);
        const isPlausible =
            place.length <= LONGEST_DISTRICT || this.cities.has(place) || COUNTRIES.has(place);
        if (!existing && (!isPlausible || isUnmatched(parent))) {
            return this.directory.create(name);
        }
        if (existing || COUNTRIES.has(place)) {
            return existing ?? this.directory.create(name, {parentId, level, type});
        }
        const badges = textList(parent.badges ?? null).filter(badge =>
            SHARED_BADGES.includes(badge),
        );
        return this.directory.create(name, {
            parentId,
            level,
            type,
            ownership,
            authority,
            province: this.cities.get(place) ?? parent.province,
            city: this.cities.has(place) ? place : null,
            badges: badges.length > 0 ? JSON.stringify(badges) : null,
        });
    }
}
