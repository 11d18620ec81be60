import type {AdmissionType} from '@college-advisor/contract/line-traits';
import {memoise} from './memoise';

export interface TypeReading {
    type: AdmissionType;
    /**
     * Lines with different labels never share a history. An ordinary line with a label is open to
     * everyone but admits on its own; a plain ordinary line has none.
     */
    label: string | null;
}

type Rule = readonly [pattern: RegExp, type: AdmissionType, label: string];

/** Words that mean the same wherever they stand. The first match wins. */
const RULES: readonly Rule[] = [
    [/预科/u, 'preparatory', '预科'],
    [/国家(贫困)?专项|贫困(地区)?专项/u, 'special', '国家专项'],
    [/高校(农村)?专项/u, 'special', '高校专项'],
    [/地方(农村)?专项/u, 'special', '地方专项'],
    [/(?<!非)公费|优师|免费(师范|医学)/u, 'targeted', '公费定向'],
    [/(?<!非)定向(?!运动|越野)|定藏|订单定|军士|士官/u, 'targeted', '定向'],
    [/专项/u, 'special', '专项计划'],
    [/民族班|只招收?少数民族|民考汉|民语类|[彝藏]文一类/u, 'ethnic', '民族班'],
    [/内高班|内地(高中)?班|西藏班|新疆班|部队|单列类/u, 'other', '特殊类型'],
    [/马来西亚分?校|境外校区|海外校区/u, 'ordinary', '境外校区'],
    [
        /中外合[作办]|(?<!校企)合作办学|(?:^|[^\p{L}])中\p{Script=Han}合[作办]|[闽粤]台(合作|联合)|[港澳]合作|学分互认|中外(高水平|联合)|中高计划|国际(课程|本科学术互认)/u,
        'jointVenture',
        '中外合作',
    ],
    [/高收费/u, 'jointVenture', '较高收费'],
];

/** Words that mark a line only in its type column: elsewhere they name a subject or a student. */
const TYPE_COLUMN_RULES: readonly Rule[] = [
    [/A类|区内少数民族|西藏少数民族|藏线|\/藏/u, 'ordinary', 'A类考生'],
    [/B类|汉族|汉线|\/汉/u, 'ordinary', 'B类考生'],
    [/民族/u, 'ethnic', '民族班'],
    [/^中[外美英法德俄澳日韩]$|国际班|国际项目/u, 'jointVenture', '中外合作'],
    [/特殊类型|特殊路径|军事|面向|[县区市]$(?<!校区)/u, 'other', '特殊类型'],
    [/联合培养|协同培养/u, 'ordinary', '联合培养'],
    [/护理|医护/u, 'ordinary', '护理类'],
    [/航海/u, 'ordinary', '航海类'],
    [/校区|分校/u, 'ordinary', '异地校区'],
    [/单列|特殊类|软件类|农林矿/u, 'ordinary', '单列专业'],
];

const ORDINARY: TypeReading = {type: 'ordinary', label: null};

/** A mention of what a line is not, or of what it may lead to: 不含中外合作, 可申请学分互认. */
const ASIDE = /(?:[含可除]|非(?=中外|国家|地方|专项|预科))[^();]*/gu;

const reader = (rules: readonly Rule[]) =>
    memoise((published): TypeReading | null => {
        const text = published.normalize('NFKC').replace(ASIDE, '');
        const rule = rules.find(([pattern]) => pattern.test(text));
        return rule ? {type: rule[1], label: rule[2]} : null;
    });

/** The admission type that a piece of text names, if any. */
export const typeNamedIn = reader(RULES);
const typeInColumn = reader(TYPE_COLUMN_RULES);

/** Notes also speak of other lines, so only their short, plain clauses count. */
const typeInNotes = memoise((notes): TypeReading | null => {
    const clauses = notes.split(/[;,。；，()（）]/u);
    const plain = clauses.filter(clause => clause.length <= 12 && !/[不非]/u.test(clause));
    return typeNamedIn(plain.join(';'));
});

export interface TypeTexts {
    admissionType?: string | null;
    batchName?: string | null;
    programName?: string | null;
    notes?: string | null;
}

/** Publishers mark special lines in any of four columns. */
export const readAdmissionType = (line: TypeTexts): TypeReading =>
    typeNamedIn(line.admissionType ?? '') ??
    typeNamedIn(line.programName ?? '') ??
    typeNamedIn(line.batchName ?? '') ??
    typeInNotes(line.notes ?? '') ??
    typeInColumn(line.admissionType ?? '') ??
    ORDINARY;
