const LIMIT = 50_000;

/** Published tables repeat a few thousand spellings millions of times, so each is read once. */
export const memoise = <Result>(read: (text: string) => Result): ((text: string) => Result) => {
    const results = new Map<string, Result>();
    return text => {
        let result = results.get(text);
        if (result === undefined) {
            if (results.size >= LIMIT) {
                results.clear();
            }
            result = read(text);
            results.set(text, result);
        }
        return result;
    };
};
