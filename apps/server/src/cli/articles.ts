import type {Command} from 'commander';
import {articleStatuses, publishArticles, withdrawArticles} from '../services/articles/publishing';
import {readArticleFiles} from './article-files';
import {withContext} from './with-context';

const importArticles = async (paths: string[]) => {
    const drafts = await readArticleFiles(paths);
    const results = await withContext(context => publishArticles(context, drafts));
    for (const {id, title, replaced} of results) {
        console.log([replaced ? 'replaced' : 'added', id, title].join('\t'));
    }
};

const withdraw = async (ids: string[]) => {
    await withContext(context => withdrawArticles(context, ids));
    ids.forEach(id => console.log(`withdrawn\t${id}`));
};

const list = async () => {
    const lines = (await withContext(articleStatuses)).map(
        ({id, status, category, publishedAt, title}) =>
            [id, status, category, publishedAt, title].join('\t'),
    );
    console.log(lines.join('\n'));
};

export const addArticleCommands = (program: Command): void => {
    const article = program.command('article').description('publish and withdraw articles');
    article
        .command('import')
        .description('add or replace articles from Markdown files with front matter')
        .argument('<path...>', 'files, or folders of .md files')
        .action(importArticles);
    article
        .command('withdraw')
        .description('hide articles from readers until they are imported again')
        .argument('<id...>')
        .action(withdraw);
    article.command('list').description('list every article, newest first').action(list);
};
