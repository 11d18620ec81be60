import {dayInChina} from '@college-advisor/contract/china-time';
import {countdownOn} from './exam-countdown';

const [HENAN, SHANDONG, SHANGHAI, XINJIANG] = ['41', '37', '31', '65'];

test.each([
    ['2027-01-06T20:00:00+08:00', {phase: 'before', daysLeft: 152}],
    ['2027-01-06T23:59:59+08:00', {phase: 'before', daysLeft: 152}],
    ['2027-01-07T00:00:00+08:00', {phase: 'before', daysLeft: 151}],
    ['2027-06-06T23:59:59+08:00', {phase: 'before', daysLeft: 1}],
    ['2027-06-07T00:00:00+08:00', {phase: 'during', dayNumber: 1}],
    ['2027-06-09T18:00:00+08:00', {phase: 'during', dayNumber: 3}],
    ['2027-06-10T00:00:00+08:00', {phase: 'after'}],
    ['2027-08-31T12:00:00+08:00', {phase: 'after'}],
])('counts down in China time at %s', (time, expected) => {
    expect(countdownOn(dayInChina(new Date(time)), 2027, HENAN)).toEqual(expected);
});

test("the exam's length follows the province", () => {
    expect(countdownOn('2027-06-10', 2027, SHANDONG)).toEqual({phase: 'during', dayNumber: 4});
    expect(countdownOn('2027-06-10', 2027, SHANGHAI)).toEqual({phase: 'after'});
    expect(countdownOn('2026-06-09', 2026, XINJIANG)).toEqual({phase: 'after'});
});

test('counts the leap day', () => {
    expect(countdownOn('2027-09-01', 2028, HENAN)).toEqual({phase: 'before', daysLeft: 280});
});
