import {weakMapMemoize, type Reducer, type UnknownAction} from '@reduxjs/toolkit';
import type {z} from 'zod';
import type {SavedSlice, SavedSlices} from '../storage/saved-slices';

interface Slice<State> {
    name: string;
    reducer: Reducer<State>;
    getInitialState: () => State;
}

interface Persistence<State> {
    schema: z.ZodType<State>;
    /** Raise it, and handle the earlier ones in `migrate`, when the stored shape changes. */
    version?: number;
    migrate?: (state: unknown, fromVersion: number) => unknown;
}

/** Slices register when their module loads, which can be after the store is made. */
interface SlicesState {
    /** What the phone held at launch. */
    saved: SavedSlices;
    /** The slices that have changed since. */
    changed: Record<string, unknown>;
}

interface Registration {
    read: (state: SlicesState) => unknown;
    reducer: Reducer;
    /** Undefined for a slice that is not stored. */
    version?: number;
}

const registry = new Map<string, Registration>();

/**
 * Adds a slice to the store and returns the selector of its state. With `persistence` the state
 * survives a restart. Stored state that cannot be read stays on the phone until the slice changes.
 */
export const registerSlice = <State>(
    slice: Slice<State>,
    persistence?: Persistence<NoInfer<State>>,
) => {
    const version = persistence && (persistence.version ?? 1);
    const revive = weakMapMemoize((saved: SavedSlice | undefined): State => {
        if (!persistence || !saved) {
            return slice.getInitialState();
        }
        const {schema, migrate} = persistence;
        const outdated = migrate && saved.version < (version ?? 0);
        const parsed = schema.safeParse(
            outdated ? migrate(saved.state, saved.version) : saved.state,
        );
        return parsed.success ? parsed.data : slice.getInitialState();
    });
    const read = ({saved, changed}: SlicesState) =>
        slice.name in changed ? (changed[slice.name] as State) : revive(saved[slice.name]);

    registry.set(slice.name, {read, reducer: slice.reducer, version});
    return (root: {slices: SlicesState}): State => read(root.slices);
};

export const slicesReducer = (
    state: SlicesState = {saved: {}, changed: {}},
    action: UnknownAction,
): SlicesState => {
    let {changed} = state;
    for (const [name, {read, reducer}] of registry) {
        const before = read(state);
        const after: unknown = reducer(before, action);
        if (after !== before) {
            changed = {...changed, [name]: after};
        }
    }
    return changed === state.changed ? state : {...state, changed};
};

/** The stored slices that differ between two states, in the form that they are saved in. */
export const slicesToSave = (before: SlicesState, after: SlicesState): [string, SavedSlice][] =>
    Object.entries(after.changed).flatMap(([name, state]) => {
        const version = registry.get(name)?.version;
        return version && state !== before.changed[name] ? [[name, {version, state}]] : [];
    });
