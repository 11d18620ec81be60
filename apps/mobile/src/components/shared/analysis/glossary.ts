/** The words on a result row that a family may not have met before. */
export const GLOSSARY = {
    过线概率: '达到投档线的可能性。过线后档案才会投到学校，不等于最终录取。',
    位次: '在全省同科类考生中的名次，数字越小越靠前。跨年比较看位次，比看分数准。',
    平均位次: '往年录取考生的大致平均名次，综合均衡按它排序。',
    院校线: '进这所学校的门槛，热门专业的分数往往更高。',
    推算线: '有的年份没有公布院校线，由各专业的最低分推算。',
    大小年: '各年的位次起伏很大，今年偏高偏低都有可能，用来保底要多留余地。',
    数据不足: '只有一年的记录，看不出起伏。',
};

export const explain = (term: keyof typeof GLOSSARY): string => `${term}：${GLOSSARY[term]}`;
