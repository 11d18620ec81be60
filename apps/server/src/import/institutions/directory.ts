import {institutionKey} from '@college-advisor/core/names/institution-name';
import type {Database} from '../../repositories/database';
import type {DataRow} from '../../repositories/imports/data-tables';
import {listInstitutionOutlines, storedRows} from '../../repositories/imports/lookups';
import {institutionIdFor} from '../../services/institution-id';

export type Institution = Partial<DataRow<'institutions'>> & {id: string; name: string};
type OtherName = DataRow<'institutionNames'>;

/** Made from a published name alone: no list of institutions has it. */
export const isUnmatched = ({moeCode, province, parentId}: Institution): boolean =>
    !moeCode && !province && !parentId;

/** Drops what only one publisher adds: "The", an acronym, a gloss in mid-name, or "(China)". */
const englishKey = (name: string): string =>
    name
        .normalize('NFKC')
        .replace(/\([^)]*[A-Z]{2}[^)]*\)|\([^)]*\)(?=\s*\w)|[(,-]\s*China\)?\s*$/gu, '')
        .toLowerCase()
        .replace(/^the |\band\b|[^a-z\d]/gu, '');

/** Every institution and its names, with the changes that one import makes to them. */
export class Directory {
    readonly changed = new Map<string, Institution>();
    readonly newNames = new Map<string, OtherName>();
    /** Rows that have turned out to be another institution: old id → new id. */
    readonly merges = new Map<string, string>();
    private readonly byId = new Map<string, Institution>();
    private readonly idByName = new Map<string, string>();
    private readonly idByCode = new Map<string, string>();
    private readonly otherNames = new Map<string, OtherName>();
    private englishNames?: Map<string, Institution | null>;

    /** Stored rows can be saved again only if they were loaded `whole`. */
    static async load(db: Database, {whole}: {whole: boolean}): Promise<Directory> {
        const directory = new Directory();
        const rows = await (whole ? storedRows(db, 'institutions') : listInstitutionOutlines(db));
        rows.forEach(row => directory.index(row));
        for (const other of await storedRows(db, 'institutionNames')) {
            directory.otherNames.set(institutionKey(other.name), other);
        }
        return directory;
    }

    all(): Institution[] {
        return [...this.byId.values()];
    }

    withCode(moeCode: string | null): Institution | undefined {
        return this.byId.get(this.idByCode.get(moeCode ?? '') ?? '');
    }

    withCurrentName(name: string): Institution | undefined {
        return this.byId.get(this.idByName.get(institutionKey(name)) ?? '');
    }

    /** A name on the Ministry's list wins; any other gives way to a former name or an alias. */
    named(name: string): Institution | undefined {
        const current = this.withCurrentName(name);
        const other = this.otherNames.get(institutionKey(name));
        return current?.moeCode ? current : (this.byId.get(other?.institutionId ?? '') ?? current);
    }

    /** Undefined too where two institutions share the English name. */
    withEnglishName(name: string): Institution | undefined {
        this.englishNames ??= this.all().reduce((names, row) => {
            const key = englishKey(row.nameEn ?? '');
            return key ? names.set(key, names.has(key) ? null : row) : names;
        }, new Map<string, Institution | null>());
        return this.named(name) ?? this.englishNames.get(englishKey(name)) ?? undefined;
    }

    create(name: string, fields: Partial<Institution> = {}): Institution {
        let id = institutionIdFor(name);
        while (this.byId.has(id)) {
            id = institutionIdFor(id);
        }
        return this.save({...fields, id, name});
    }

    save(row: Institution): Institution {
        this.changed.set(row.id, row);
        return this.index(row);
    }

    addName(name: string, {id}: Institution, kind: OtherName['kind']): void {
        const key = institutionKey(name);
        const other = {name: this.otherNames.get(key)?.name ?? name, institutionId: id, kind};
        const holder = this.withCurrentName(name);
        if (holder && holder.id !== id && !holder.moeCode) {
            this.merges.set(holder.id, id);
        }
        this.otherNames.set(key, other);
        this.newNames.set(key, other);
    }

    private index(row: Institution): Institution {
        const before = this.byId.get(row.id);
        if (before) {
            this.idByName.delete(institutionKey(before.name));
        }
        this.byId.set(row.id, row);
        this.idByName.set(institutionKey(row.name), row.id);
        if (row.moeCode) {
            this.idByCode.set(row.moeCode, row.id);
        }
        return row;
    }
}
