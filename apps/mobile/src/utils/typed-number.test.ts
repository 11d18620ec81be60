import {parseNumber} from './typed-number';

test.each([
    ['580', 580],
    [' ５８０ ', 580],
    ['580分', 580],
    ['12,000', 12_000],
    ['１２，０００名', 12_000],
    ['12 000', 12_000],
    ['580.5', 580.5],
    ['-1', -1],
    ['', null],
    ['\u3000', null],
])('reads "%s"', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
});

test.each(['580,5', '1.2万', '1e3', '0x10', '58 0', '分', '五百'])(
    'does not guess at "%s"',
    text => {
        expect(parseNumber(text)).toBeNaN();
    },
);
