import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {openSite} from '../bench/site';
import {launchPhone} from '../checks/support/phone-browser';
import {addressOf, type Stop} from '../checks/support/screen-tour';

// Takes the pictures in docs/screenshots, on the starter and its sample figures.
const dataDir = mkdtempSync(join(tmpdir(), 'college-advisor-screenshots-'));
const site = await openSite({DATA_DIR: dataDir, DATABASE_URL: ''});
const student = await site.newStudent({
    rank: 30_000,
    electives: ['physics', 'chemistry', 'biology'],
});
const {browser, openPage} = await launchPhone(student.token, {deviceScaleFactor: 1.5});
try {
    const batch = 'bachelor';
    const proposal = await student.call('POST', '/evaluations/proposal', {batch, count: 9});
    const slots = proposal.body.slots.map(({institutionId}: {institutionId: string}) => ({
        institutionId,
        programCodes: [],
    }));
    const evaluation = await student.call('POST', '/evaluations', {batch, slots});
    const pictures: Record<string, Stop> = {
        home: ['Home'],
        prediction: ['Planner'],
        analysis: ['Analysis', {institutionId: slots[2].institutionId, batch}],
        evaluation: ['EvaluationReport', {id: evaluation.body.id}],
        discipline: ['Discipline', {code: '0812'}],
        rankings: ['Rankings'],
    };
    const page = await openPage();
    for (const [name, stop] of Object.entries(pictures)) {
        await page.goto(site.server.origin + addressOf(stop), {waitUntil: 'networkidle'});
        await page.waitForTimeout(2000);
        await page.screenshot({path: `docs/screenshots/${name}.png`});
    }
} finally {
    await browser.close();
    await site.close();
    rmSync(dataDir, {recursive: true});
}
