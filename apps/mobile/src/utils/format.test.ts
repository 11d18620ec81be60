import {formatDateTime} from './format';

it("shows a time as China's clocks read it", () => {
    expect(formatDateTime('2027-06-06T15:59:00Z')).toBe('2027年6月6日 23:59');
    expect(formatDateTime(new Date('2027-12-31T16:00:00Z'))).toBe('2028年1月1日 00:00');
});
