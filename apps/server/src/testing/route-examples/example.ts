import type {Context} from '../../services/context';

export interface Student {
    userId: string;
    /** The body is whatever the route's schema says; examples name the part that they read. */
    call: <Body>(
        method: string,
        url: string,
        body?: object,
    ) => Promise<{status: number; body: Body}>;
}

/** What an example has to work with. `student` is a new Henan physics VIP in real mode. */
export interface Scene {
    student: Student;
    newStudent: () => Promise<Student>;
    context: Context;
}

export interface ExampleRequest {
    /** Fills the route's one path parameter. */
    id?: string;
    query?: Record<string, string>;
    body?: object;
}

export interface Example {
    /** Arranges whatever the request needs, and gives a request that succeeds for the student. */
    arrange?: (scene: Scene) => ExampleRequest | Promise<ExampleRequest>;
    /** The status without a token, where it is not 401. */
    anonymous?: number;
    /** The status once the student's VIP has gone, where it is not success. */
    free?: number;
    /** The status when another VIP sends the same request, where it is not success. */
    stranger?: number;
}

/** Keyed as OpenAPI names routes: `GET /institutions/{id}`. */
export type Examples = Record<string, Example>;

/** Arranges an example, and gives the arguments of its call. */
export const prepareCall = async (route: string, {arrange}: Example, scene: Scene) => {
    const [method = '', path = ''] = route.split(' ');
    const {id = '', query, body} = (await arrange?.(scene)) ?? {};
    const search = query ? `?${new URLSearchParams(query)}` : '';
    return [method, path.replace(/\{\w+\}/, id) + search, body] as const;
};
