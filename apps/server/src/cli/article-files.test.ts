import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import iconv from 'iconv-lite';
import {beforeEach, expect, test} from 'vitest';
import {scratchFolder} from '../testing/scratch-folder';
import {readArticleFiles} from './article-files';

const BODY = '志愿填报从六月二十六日开始，请考生在规定的时间内完成。\n\n---\n\n第二段。';
const markdown = (head = 'title: 填报时间\ncategory: 高考资讯\ndate: 2027-06-25', body = BODY) =>
    `---\n${head}\n---\n\n${body}\n`;

let folder;
beforeEach(() => {
    folder = scratchFolder();
});

const read = async content => {
    await writeFile(join(folder, 'dates.md'), content);
    return readArticleFiles([folder]);
};

test.each([
    ['UTF-8', markdown()],
    ['a byte-order mark and CRLF', `\uFEFF${markdown().replaceAll('\n', '\r\n')}`],
    ['GBK', iconv.encode(markdown(), 'gbk')],
    ['UTF-16', iconv.encode(markdown(), 'utf16le', {addBOM: true})],
])('reads a file saved with %s', async (_name, content) => {
    expect(await read(content)).toEqual([
        {
            id: 'dates',
            title: '填报时间',
            category: 'news',
            summary: null,
            publishedAt: '2027-06-24T16:00:00.000Z',
            body: BODY,
        },
    ]);
});

test('takes an id, a numeric title and a time in China from the front matter', async () => {
    const [draft] = await read(
        markdown('id: top\ntitle: 985\ncategory: guide\ndate: 2027-06-25 09:30'),
    );
    expect(draft).toMatchObject({id: 'top', title: '985', publishedAt: '2027-06-25T01:30:00.000Z'});
});

test.each([
    [BODY, 'must begin with'],
    [markdown('title：时间\ncategory：news'), 'English colon'],
    [markdown('category: news'), 'title: '],
    [markdown('title: 时间\ncategory: gossip'), 'category: '],
    [markdown('title: 时间\ncategory: news\ndate: 2027-02-30'), 'date: write it as'],
    [markdown('title: 时间\ncategory: news\ndata: 2027-06-25'), '"data"'],
    [markdown(undefined, ''), 'no text after'],
    [markdown(undefined, '长'.repeat(100_000)), 'at most 50000'],
])('names the file and the cause of a refusal (%#)', async (content, cause) => {
    const {message} = await read(content).catch(error => error);
    expect(message).toContain('dates.md: ');
    expect(message).toContain(cause);
});

test('refuses two files with one id', async () => {
    await writeFile(join(folder, 'copy.md'), markdown('id: dates\ntitle: 副本\ncategory: news'));
    await expect(read(markdown())).rejects.toThrow('also has the id dates');
});
