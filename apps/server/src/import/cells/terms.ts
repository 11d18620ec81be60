import {BATCH_NAMES, type Track} from '@college-advisor/contract/enums';
import {findProvince, type ProvinceCode} from '@college-advisor/contract/provinces';
import {memoise} from '@college-advisor/core/names/memoise';
import {BadCell} from '../problem';
import {asName, oneOf, squeezed} from './text';

export const asProvince = memoise((text): ProvinceCode => {
    const province = findProvince(squeezed(text).replace(/\.0+$/u, ''));
    if (!province) {
        throw new BadCell(
            'is not a province; write its Chinese name, such as 河南, or its code, 41',
        );
    }
    return province.code;
});

/** Art, sport and vocational streams are `other`: they are ranked on scales of their own. */
export const asTrack = memoise(
    oneOf<Track | 'other'>('a track (物理, 历史, 理科, 文科 or 综合)', [
        [/艺术|体育|美术|音乐|舞蹈|书法|播音|表演|对口|三校生|蒙授/u, 'other'],
        [/^physics$|^[^历]*物理[^历]*$|^物$/u, 'physics'],
        [/^history$|^[^物]*历史[^物]*$|^[历史]$/u, 'history'],
        [/^science$|^(普通类?\(?)?理(科|工)?类?\)?$/u, 'science'],
        [/^arts$|^(普通类?\(?)?文(科|史)?类?\)?$/u, 'arts'],
        [/^(comprehensive|综合(改革)?类?|不分文理|不分科|3\+3)$/u, 'comprehensive'],
    ]),
);

const ENGLISH_BATCHES = new Map(Object.entries(BATCH_NAMES));

export const asBatchName = memoise(text => ENGLISH_BATCHES.get(text.toLowerCase()) ?? asName(text));

export const asRound = (text: string): number => {
    const [, numeral = ''] =
        /^第?([1-9一二三四五六七八九])(?:轮|\.0+)?$/u.exec(squeezed(text)) ?? [];
    if (!numeral) {
        throw new BadCell('is not a round, such as 4');
    }
    return Number(numeral) || '一二三四五六七八九'.indexOf(numeral) + 1;
};

/** A code of `digits` digits, whose leading zero a spreadsheet may have dropped. */
export const codeOf =
    (digits: number) =>
    (text: string): string => {
        const code = squeezed(text)
            .toUpperCase()
            .replace(/[.,]0+$|,/gu, '');
        if (!/^\d[\dA-Z]*$/u.test(code) || code.length < digits - 1 || code.length > digits + 3) {
            throw new BadCell(`is not a code of ${digits} digits`);
        }
        return code.replace(/^\d+(?=[TK]*$)/u, number => number.padStart(digits, '0'));
    };

/** A discipline's four digits or a program's six. */
export const asSubjectCode = (text: string): string =>
    codeOf(squeezed(text).replace(/[.,]0+$|,/gu, '').length <= 4 ? 4 : 6)(text);

const PEOPLES = '土家|苗|侗|布依|哈尼|彝|白|藏|羌|壮|傣|景颇|傈僳|朝鲜|回|蒙古|哈萨克|柯尔克孜';
const CITY_ENDING = new RegExp(`(?<=..)(市|地区|盟|((${PEOPLES})族?)*自治州)$`, 'u');

/** 大理 for 大理白族自治州: lists of institutions and of cities then spell it alike. */
export const asCity = (text: string): string => asName(text).replace(CITY_ENDING, '');
