import {findProvince} from '@college-advisor/contract/provinces';
import {squeezed} from '../cells/text';
import type {SheetRow} from '../files/sheet';
import type {Notes} from '../notes';
import type {Facts} from '../options';
import {columnLetter, Problem, quoted} from '../problem';
import type {Layout} from './layout';
import {Row} from './row';
import {factsIn, isRemark} from './title-facts';

const UNIT = /^([(（[][^\d]*[)）\]]|[分人名个元%-]|元\/年)?$/u;
const FOOTNOTE = /^(#(?!\d)|(注|说明|备注|(数据)?来源|制表人?|source|notes?)\d*[:：])/iu;
const TOTAL = /^(合\s*计|总\s*计|小\s*计|totals?|sum)[:：]?$/iu;
/** What is left of a data row that lost its other cells. It must fail, not pass for a note. */
const STRAY_VALUE = /^[\d.,]+$|^[^\s:：,，。]{2,20}(大学|学院|学校)$/u;

/** Turns a sheet's rows into records, passing over notes, sections and repeated headers. */
export class RecordReader {
    private facts: Facts[];
    private readonly above: Facts[];
    private readonly headerEnd: number;
    private readonly firstFigure: number;

    constructor(
        private readonly layout: Layout,
        flags: Facts,
        private readonly notes: Notes,
    ) {
        this.above = layout.blocks.map(() => ({}));
        const figures = layout.columns.filter(
            ({field}) => field === 'minScore' || field === 'minRank',
        );
        this.firstFigure = figures.length > 0 ? Math.min(...figures.map(({index}) => index)) : 0;
        this.headerEnd = layout.rows.at(-1)!.number;
        this.facts = layout.blocks.map(block => ({...layout.stated, ...flags, ...block.facts}));
    }

    recordsOf(row: SheetRow): Row[] {
        if (
            row.number <= this.headerEnd ||
            this.repeatsHeader(row) ||
            this.givesUnits(row) ||
            this.isAside(row)
        ) {
            return [];
        }
        const {blocks, sheet} = this.layout;
        this.checkWidth(row);
        return blocks.flatMap((block, index) =>
            block.own.length > 0 && !block.own.some(column => row.cells[column.index]?.trim())
                ? []
                : new Row(sheet.name, row, block, this.facts[index]!, this.above[index]!),
        );
    }

    /** Also true of a row with nothing in the columns that are read, as under a tall header. */
    private repeatsHeader({cells}: SheetRow): boolean {
        return (
            this.layout.columns.every(({index}) => {
                const cell = cells[index]?.trim();
                return !cell || this.layout.rows.some(row => row.cells[index]?.trim() === cell);
            }) && cells.filter(cell => cell.trim()).length > 1
        );
    }

    private givesUnits({number, cells}: SheetRow): boolean {
        return number === this.headerEnd + 1 && cells.every(cell => UNIT.test(cell.trim()));
    }

    private isAside({number, cells}: SheetRow): boolean {
        const first = cells.findIndex(cell => cell.trim());
        const text = cells[first]!.trim();
        const isAlone = cells.findLastIndex(cell => cell.trim()) === first;
        const field = this.layout.columns.find(({index}) => index === first)?.field;
        if (
            isAlone &&
            field &&
            (STRAY_VALUE.test(text) || (field === 'province' && findProvince(text)))
        ) {
            return false;
        }
        if (!isAlone && !TOTAL.test(text) && !(first === 0 && FOOTNOTE.test(text))) {
            return false;
        }
        if (!isAlone || !this.enterSection(text)) {
            this.notes.tally(
                'of notes or totals passed over',
                () => `row ${number} ${quoted(text)}`,
            );
        }
        return true;
    }

    /** A line such as 北京市（92所） or 历史类 speaks for the rows below it. */
    private enterSection(text: string): boolean {
        const {kind, titles} = this.layout;
        if (isRemark(text) || text.length > 60 || titles.includes(text)) {
            return false;
        }
        const province = findProvince(squeezed(text).replace(/\(.*\)$/u, ''))?.code;
        const section = Object.entries(province ? {province} : factsIn(text)).filter(([name]) =>
            kind.sections?.some(allowed => allowed === name),
        );
        this.facts = this.facts.map(facts => ({...facts, ...Object.fromEntries(section)}));
        if (section.length > 0 && !province) {
            this.notes.say(`The heading ${quoted(text)} was applied to the rows below it.`);
        }
        return section.length > 0;
    }

    /** In a text file, a separator inside an unquoted cell shifts every cell after it. */
    private checkWidth({number, cells}: SheetRow): void {
        const {sheet, headers} = this.layout;
        const last = cells.findLastIndex(cell => cell.trim());
        if (sheet.name === null && cells.length <= this.firstFigure) {
            const column = columnLetter(cells.length);
            throw new Problem(
                `row ${number}, column ${column}: the row is cut short before its figures`,
            );
        }
        if (sheet.name === null && last >= headers.length) {
            throw new Problem(
                `row ${number}, column ${columnLetter(last)}: the row has more cells than the ` +
                    'header; put quotation marks around a cell that holds the separator',
            );
        }
    }
}
