import type {TestServer} from '../test-server';
import type {Scene, Student} from './example';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export const callOf =
    (caller: ReturnType<TestServer['callerWith']>): Student['call'] =>
    (method, url, body) =>
        caller[method.toLowerCase() as Method](url, body);

/** A scene on a test server, whose student has this name. */
export const testScene = async (server: TestServer, name = '考生'): Promise<Scene> => {
    const newStudent = async (profile = {}) => {
        const user = await server.newUser({
            vip: true,
            profile: {scoreMode: 'real', rank: 12_000, ...profile},
        });
        return {userId: user.userId, call: callOf(user)};
    };
    return {student: await newStudent({name}), newStudent, context: server.context};
};
