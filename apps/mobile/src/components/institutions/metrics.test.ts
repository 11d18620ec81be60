import {METRICS} from './metrics';

test.each([
    ['院士', {academicians: null}, '—'],
    ['院士', {academicians: 0}, '0 人'],
    ['就业率', {employmentRate: 0.996}, '99.6%'],
    ['女生比例', {femaleRatio: 0.57}, '57%'],
    ['留学生比例', {internationalRatio: 0}, '<1%'],
])('%s of %j reads %s', (label, metrics, text) => {
    expect(METRICS.find(metric => metric.label === label).textOf(metrics)).toBe(text);
});
