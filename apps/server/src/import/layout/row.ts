import {cellText} from '../cells/text';
import type {SheetRow} from '../files/sheet';
import type {Facts} from '../options';
import {BadCell, Problem, quoted} from '../problem';
import {describeColumn, type Block} from './blocks';
import type {Field} from './synonyms';

export type Parser<Value> = (text: string) => Value;

const NO_CELLS: string[] = [];

/** One record of a table. Whatever goes wrong in it is reported with its row and column. */
export class Row {
    constructor(
        private readonly sheetName: string | null,
        private readonly source: SheetRow,
        private readonly block: Block,
        /** From the flags, the title and the section that the row stands in. */
        readonly facts: Facts,
        /** The last value that each fact's own column held. */
        private readonly above: Partial<Record<keyof Facts, unknown>>,
    ) {}

    /** For reporting on the row later, without holding its cells in memory. */
    withoutCells(): Row {
        return new Row(
            this.sheetName,
            {...this.source, cells: NO_CELLS},
            this.block,
            this.facts,
            this.above,
        );
    }

    has(field: Field): boolean {
        return this.block.columns[field] !== undefined;
    }

    /** Null for a blank cell or a column that the table lacks. */
    read<Value>(field: Field, parse: Parser<Value>): Value | null {
        const column = this.block.columns[field];
        const cell = column && this.source.cells[column.index];
        try {
            const text = cellText(cell);
            return text === null ? null : parse(text);
        } catch (error) {
            if (error instanceof BadCell) {
                this.fail(field, `${quoted(cell!.trim())} ${error.message}`);
            }
            throw error;
        }
    }

    need<Value>(field: Field, parse: Parser<Value>): Value {
        return this.read(field, parse) ?? this.fail(field, 'the cell is empty');
    }

    /** The row's own cell, or else what is known of the whole table, or else `usual`. */
    fact<Name extends keyof Facts, Value>(name: Name, parse: Parser<Value>, usual?: Value) {
        const own = this.read(name, parse);
        const value = own ?? this.facts[name] ?? usual;
        // A blank under a merged cell may mean "as above", which a flag must not overrule.
        if (own === null && (this.above[name] ?? value) !== value) {
            this.fail(
                name,
                `the cell is empty, below one that says ${this.above[name]}; fill it in`,
            );
        }
        this.above[name] = own ?? this.above[name];
        return value ?? this.lacks(name);
    }

    private lacks(name: keyof Facts): never {
        const cause = this.has(name) ? 'the cell is empty' : `no column or title gives the ${name}`;
        return this.fail(
            name,
            `${cause}; pass --${name}${name === 'ranking' ? ', or --table if this is no ranking' : ''}`,
        );
    }

    place(field?: Field): string {
        const column = field && this.block.columns[field];
        return [
            ...(this.sheetName === null ? [] : [`sheet ${this.sheetName}`]),
            `row ${this.source.number}`,
            ...(column ? [`column ${describeColumn(column)}`] : []),
        ].join(', ');
    }

    fail(field: Field, message: string): never {
        throw new Problem(`${this.place(field)}: ${message}`);
    }
}
