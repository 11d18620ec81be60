import {expect, it} from 'vitest';
import {readAdmissionType} from './admission-type';

it.each([
    [{admissionType: '普通录取/中外合作办学'}, 'jointVenture', '中外合作'],
    [{programName: '会计学（中澳合作）'}, 'jointVenture', '中外合作'],
    [{notes: '中外合作办学；学费待定'}, 'jointVenture', '中外合作'],
    [{batchName: '本科批(国家专项)'}, 'special', '国家专项'],
    [{programName: '哲学(地方专项计划)'}, 'special', '地方专项'],
    [{admissionType: '少数民族预科班'}, 'preparatory', '预科'],
    [{programName: '通信工程(非西藏生源定向西藏就业)'}, 'targeted', '定向'],
    [{programName: '法学(民族班)'}, 'ethnic', '民族班'],
    [{programName: '新闻学（厦门大学马来西亚分校招生专业）'}, 'ordinary', '境外校区'],
    [{admissionType: '护理类'}, 'ordinary', '护理类'],
    [{admissionType: '普通录取/西藏少数民族'}, 'ordinary', 'A类考生'],
    [{admissionType: '普招/汉族及区外少数民族|控制线305'}, 'ordinary', 'B类考生'],
])('reads %o as %s', (line, type, label) => {
    expect(readAdmissionType(line)).toEqual({type, label});
});

it.each([
    {admissionType: '非定向'},
    {admissionType: '一般统考生'},
    {programName: '民族学'},
    {programName: '护理学'},
    {programName: '英语(非公费师范)'},
    {programName: '软件技术(校企合作办学)'},
    {programName: '金融学(可申请中外合作项目)'},
    {notes: '不含中外合作办学专业'},
])('takes %o for an ordinary line', line => {
    expect(readAdmissionType(line)).toEqual({type: 'ordinary', label: null});
});
