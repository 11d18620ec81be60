const NAMED = 3;

/** The first few programs, those that match a search ahead of the rest. */
export const describePrograms = (programs: readonly string[], keyword = ''): string => {
    const matching = programs.filter(name => name.includes(keyword));
    const named = [...new Set([...matching, ...programs])].slice(0, NAMED);
    return `${named.join('、')}${programs.length > NAMED ? '等' : ''}`;
};
