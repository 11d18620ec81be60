import {counted} from './problem';

const EXAMPLES = 3;

/** What the operator is told of a file: everything assumed, changed or passed over. */
export class Notes {
    private readonly remarks = new Set<string>();
    private readonly tallies = new Map<string, {count: number; examples: string[]}>();

    say(remark: string): void {
        this.remarks.add(remark);
    }

    /** Counts one more row of which `what` holds, and keeps the first few as examples. */
    tally(what: string, example: () => string): void {
        const tally = this.tallies.get(what) ?? {count: 0, examples: []};
        this.tallies.set(what, tally);
        if (++tally.count <= EXAMPLES) {
            tally.examples.push(example());
        }
    }

    list(): string[] {
        const tallies = [...this.tallies].map(([what, {count, examples}]) => {
            const more = count > EXAMPLES ? '; …' : '';
            return `${counted(count, 'row')} ${what}: ${examples.join('; ')}${more}`;
        });
        return [...this.remarks, ...tallies];
    }
}
