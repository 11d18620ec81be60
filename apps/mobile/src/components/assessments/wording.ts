import type {TestKind, TestResult} from '@college-advisor/contract/assessment';
import type {IconName} from '../../assets/icons';

export const TEST_LOOKS: Record<TestKind, {icon: IconName; purpose: string; scoreNote: string}> = {
    mbti: {
        icon: 'user',
        purpose: '看看你习惯怎样与人相处、学习和做决定。',
        scoreNote: '每一对的两边加起来是 100%。越接近一半，说明两种方式你都常用。',
    },
    holland: {
        icon: 'compass',
        purpose: '看看你喜欢做哪类事情。三项测评里，它和选专业的关系最直接。',
        scoreNote:
            '分数越高，表示越喜欢这类活动；做完能力自评的，自评占两成。最高的三项组成你的兴趣代码。',
    },
    enneagram: {
        icon: 'star',
        purpose: '看看你最在意什么，是什么在推动你。',
        scoreNote: '分数越高，表示这一型的描述越像你。类型没有好坏之分。',
    },
};

export const DISCLAIMER =
    '题目由本应用自行编写，未经信效度检验（即没有验证过测得准不准），与 MBTI 等量表的权利人没有任何关联。结果只供了解自己时参考，不是心理诊断，也不影响录取概率。';

export const typeName = ({test, resultType}: Pick<TestResult, 'test' | 'resultType'>) =>
    test === 'enneagram' ? `${resultType} 号` : resultType;
