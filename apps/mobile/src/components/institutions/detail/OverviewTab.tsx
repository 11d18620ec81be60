import {LEVEL_NAMES, OWNERSHIP_NAMES, REGIONS} from '@college-advisor/contract/institution-traits';
import {useAppNavigation} from '../../../app/hooks';
import {DASH} from '../../../utils/format';
import {Card} from '../../shared/Card';
import {Facts, Passages} from '../../shared/catalogue/Facts';
import {ListRow} from '../../shared/ListRow';
import {Highlights} from './Highlights';
import {TabPage, type PageProps, type TabProps} from './TabPage';

const Campuses = ({institution: {parent, campuses}}: TabProps) => {
    const navigation = useAppNavigation();
    const relatives = parent ? [parent] : campuses;
    return relatives.length > 0 ? (
        <Card flush title={parent ? '所属院校' : '单独招生的校区'}>
            {relatives.map(({id, name}, index) => (
                <ListRow
                    key={id}
                    title={name}
                    detail="分开招生，分数线不同"
                    last={index === relatives.length - 1}
                    onPress={() => navigation.push('Institution', {id})}
                />
            ))}
        </Card>
    ) : null;
};

export const OverviewTab = ({institution, showTab}: PageProps) => {
    const {type, level, ownership, foundedYear, motto, regionTags} = institution;
    return (
        <TabPage>
            <Highlights institution={institution} showTab={showTab} />
            <Card title="基本信息">
                <Facts
                    facts={{
                        院校类型: type ?? DASH,
                        办学层次: level ? LEVEL_NAMES[level] : DASH,
                        办学性质: ownership ? OWNERSHIP_NAMES[ownership] : DASH,
                        主管部门: institution.authority,
                        所在区域: regionTags.map(region => REGIONS[region].name).join('、'),
                        建校年份: foundedYear ? `${foundedYear} 年` : DASH,
                        校训: motto ?? DASH,
                        原名: institution.formerNames.join('、'),
                        英文名称: institution.nameEn,
                    }}
                />
            </Card>
            <Campuses institution={institution} />
            <Passages
                passages={{
                    院校简介: institution.intro,
                    师资力量: institution.faculty,
                    院系设置: institution.departments,
                    校园环境: institution.environment,
                    奖助学金: institution.scholarships,
                    毕业生就业: institution.employment,
                    知名校友: institution.alumni,
                }}
            />
        </TabPage>
    );
};
