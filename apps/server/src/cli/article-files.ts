import {readdir, readFile, stat} from 'node:fs/promises';
import {join, parse} from 'node:path';
import {MAX_ARTICLE_LENGTH} from '@college-advisor/contract/articles';
import iconv from 'iconv-lite';
import {encodingOf} from '../import/files/bytes';
import {parseArticle} from '../services/articles/article-text';
import type {ArticleDraft} from '../services/articles/publishing';

const MAX_FILE_BYTES = 5 * MAX_ARTICLE_LENGTH;

const filesAt = async (path: string): Promise<string[]> => {
    if (!(await stat(path)).isDirectory()) {
        return [path];
    }
    const names = (await readdir(path)).filter(name => /^[^.].*\.(md|markdown)$/i.test(name));
    if (names.length === 0) {
        throw new Error(`${path}: the folder has no .md files`);
    }
    return names.sort().map(name => join(path, name));
};

const readDraft = async (file: string): Promise<ArticleDraft> => {
    if ((await stat(file)).size > MAX_FILE_BYTES) {
        throw new Error(`an article holds at most ${MAX_ARTICLE_LENGTH} characters`);
    }
    const bytes = await readFile(file);
    return parseArticle(iconv.decode(bytes, encodingOf(bytes)), parse(file).name);
};

/** Reads Markdown files and folders of them, or fails with every file's problem. */
export const readArticleFiles = async (paths: string[]): Promise<ArticleDraft[]> => {
    const drafts = new Map<string, ArticleDraft>();
    const problems: string[] = [];
    for (const file of new Set((await Promise.all(paths.map(filesAt))).flat())) {
        try {
            const draft = await readDraft(file);
            if (drafts.has(draft.id)) {
                throw new Error(`an earlier file also has the id ${draft.id}`);
            }
            drafts.set(draft.id, draft);
        } catch (error) {
            problems.push(`${file}: ${(error as Error).message}`);
        }
    }
    if (problems.length > 0) {
        throw new Error([...problems, 'Nothing was imported.'].join('\n'));
    }
    return [...drafts.values()];
};
