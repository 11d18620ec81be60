import {
    isAddress,
    isDecoration,
    readInstitutionLabel,
} from '@college-advisor/core/names/institution-label';
import {memoise} from '@college-advisor/core/names/memoise';
import {BadCell} from '../problem';
import {Campuses} from './campuses';
import {isUnmatched, type Directory, type Institution} from './directory';

export interface Match {
    institution: Institution;
    groupCode: string | null;
    electives: string | null;
    /** What else the name said, such as 中外合作 or 国家专项. */
    admissionType: string | null;
    /** A table that joins codes to its institutions joins them to its programs too. */
    hasCode: boolean;
}

const LONGEST_NAME = 200;
const bracketed = (name: string, part: string) => `${name}（${part}）`;

/** Joins published names to institutions: by whole names only, never by a part of one. */
export class Matcher {
    /** How many rows went to each name that no list of institutions has. */
    readonly unmatched = new Map<string, number>();
    private readonly campuses: Campuses;
    private readonly remembered = memoise(text => this.resolve(text));

    constructor(private readonly directory: Directory) {
        this.campuses = new Campuses(directory);
    }

    /** A parser for a name's cell. A name that matches nothing becomes an institution. */
    readonly match = (text: string): Match => {
        const match = this.remembered(text);
        if (isUnmatched(match.institution)) {
            const {name} = match.institution;
            this.unmatched.set(name, (this.unmatched.get(name) ?? 0) + 1);
        }
        return match;
    };

    /** 中国地质大学（北京） and （武汉） for 中国地质大学: one name, two listed universities. */
    readonly namesakes = memoise((text): Institution[] => {
        const {head, parts} = readInstitutionLabel(text);
        const isNamesake = ({name, parentId, province}: Institution) =>
            province && !parentId && name.startsWith(`${head}（`);
        return parts.length > 0 ? [] : this.directory.all().filter(isNamesake);
    });

    private resolve(text: string): Match {
        const {head, parts, groupCode, electives} = readInstitutionLabel(
            text.slice(0, LONGEST_NAME),
        );
        if (!/\p{L}/u.test(head) || /^[A-Z]\d+$/u.test(head) || text.length > LONGEST_NAME) {
            throw new BadCell("is not an institution's name");
        }
        let [institution, rest] = this.longestKnown(head, parts);
        const types: string[] = [];
        for (const part of rest.filter(other => !isDecoration(other))) {
            const place = this.campuses.placeIn(part);
            const name = /）$/u.test(institution.name)
                ? institution.name + part
                : bracketed(institution.name, part);
            const located = place
                ? this.campuses.at(institution, place, name.replace('招生专业', ''))
                : this.campuses.atAddress(institution, part);
            institution = located ?? institution;
            types.push(...(located ? [] : [part]));
        }
        const hasCode = /^[A-Z]\d{3}/u.test(text);
        return {institution, groupCode, electives, hasCode, admissionType: types.join('/') || null};
    }

    private longestKnown(head: string, parts: string[]): [Institution, string[]] {
        for (let taken = parts.length; taken >= 0; taken--) {
            const known = this.directory.named(head + parts.slice(0, taken).join(''));
            if (known) {
                return [known, parts.slice(taken)];
            }
        }
        const [first = '', ...others] = parts;
        const campus = this.campuses.inName(head);
        if (!campus && !isAddress(first) && this.campuses.placeIn(first)) {
            return [this.directory.create(bracketed(head, first)), others];
        }
        return [campus ?? this.directory.create(head), parts];
    }
}
