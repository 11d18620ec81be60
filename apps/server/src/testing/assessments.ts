import type {TestChoice, TestReport} from '@college-advisor/contract/assessment';
import type {TestServer} from './test-server';

/** Picks the first option of every item, and leaves the session open. Returns its id. */
export const answerEveryItem = async (server: TestServer, token: string, choice: TestChoice) => {
    const user = server.callerWith(token);
    const {id, items}: {id: string; items: unknown[]} = (await user.post('/tests/sessions', choice))
        .body;
    await Promise.all(
        items.map((_, index) => user.patch(`/tests/sessions/${id}`, {index, answer: 0})),
    );
    return id;
};

export const takeTest = async (
    server: TestServer,
    token: string,
    choice: TestChoice,
): Promise<TestReport> => {
    const id = await answerEveryItem(server, token, choice);
    return (await server.callerWith(token).post(`/tests/sessions/${id}/finish`)).body;
};
