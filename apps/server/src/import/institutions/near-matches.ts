import {distance} from 'fastest-levenshtein';
import {isUnmatched, type Institution} from './directory';

const SUGGESTIONS = 3;

/** Whether `short` is `full` with characters left out, as 湖南工大 is of 湖南工业大学. */
const abbreviates = (short: string, full: string): boolean => {
    let next = 0;
    return [...short].every(character => (next = full.indexOf(character, next) + 1) > 0);
};

/** Listed names that an unmatched one may be a misprint or a short form of. Never applied. */
export const nearMatches = (name: string, institutions: readonly Institution[]): string[] =>
    institutions
        .filter(institution => !isUnmatched(institution))
        .map(({name: other}) => {
            const edits = distance(name, other);
            const isNear = edits <= Math.min(2, name.length / 4);
            const isPart = other[0] === name[0] ? abbreviates(name, other) : name.endsWith(other);
            return {other, cost: isPart ? edits / 10 : isNear ? edits : Infinity};
        })
        .filter(({cost}) => cost < Infinity)
        .sort((a, b) => a.cost - b.cost || a.other.localeCompare(b.other))
        .slice(0, SUGGESTIONS)
        .map(({other}) => other);
