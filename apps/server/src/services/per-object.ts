/** A value that is made on first use for each object, and lives as long as that object. */
export const perObject = <Owner extends object, Value>(create: (owner: Owner) => Value) => {
    const values = new WeakMap<Owner, Value>();
    return (owner: Owner): Value => {
        if (!values.has(owner)) {
            values.set(owner, create(owner));
        }
        return values.get(owner) as Value;
    };
};
