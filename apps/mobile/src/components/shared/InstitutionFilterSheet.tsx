import {
    BADGE_NAMES,
    BADGES,
    INSTITUTION_TYPES,
    LEVEL_NAMES,
    OWNERSHIP_NAMES,
    REGION_CODES,
    REGIONS,
    type InstitutionFilters,
} from '@college-advisor/contract/institution-traits';
import type {ProvinceCode} from '@college-advisor/contract/provinces';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFilterCitiesQuery} from '../../api/cities';
import {spacing} from '../../config/theme';
import {Button} from './Button';
import {ChipMultiChoice} from './ChipGroup';
import {ErrorNotice} from './Notice';
import {optionsOf, PROVINCE_OPTIONS} from './options';
import {Sheet} from './Sheet';

const REGION_OPTIONS = REGION_CODES.map(value => ({value, label: REGIONS[value].name}));
const TYPE_OPTIONS = INSTITUTION_TYPES.map(value => ({value, label: value}));
// Ownership has a section of its own.
const BADGE_OPTIONS = optionsOf(
    BADGE_NAMES,
    BADGES.filter(badge => !(badge in OWNERSHIP_NAMES)),
);

const isSet = (value: unknown) =>
    Array.isArray(value)
        ? value.length > 0
        : value !== undefined && value !== null && value !== '' && value !== false;

/** How many of the sheet's filters are in use. */
export const countFilters = ({keyword, ...filters}: InstitutionFilters): number =>
    Object.values(filters).filter(isSet).length;

interface Props<Filters> {
    visible: boolean;
    /** May hold further filters of the caller's own, edited by `extra`. */
    value: Filters;
    onApply: (filters: Filters) => void;
    onClose: () => void;
    /** For a list whose institutions are all of one level. */
    hideLevels?: boolean;
    extra?: (draft: Filters, change: (changes: Partial<Filters>) => void) => ReactNode;
}

const useCitiesOf = (provinces: ProvinceCode[] = []) =>
    useFilterCitiesQuery(provinces, {skip: provinces.length === 0});

const OpenSheet = <Filters extends InstitutionFilters>({
    value,
    onApply,
    onClose,
    hideLevels,
    extra,
}: Props<Filters>) => {
    const [draft, setDraft] = useState(value);
    const change = (changes: Partial<Filters> | InstitutionFilters) =>
        setDraft(current => ({...current, ...changes}));
    const {data, error} = useCitiesOf(draft.provinces);
    const citiesIn = (provinces: ProvinceCode[] = []) =>
        data?.items.filter(({province}) => provinces.includes(province)).map(({city}) => city) ??
        [];
    const cities = citiesIn(draft.provinces);

    const apply = () => {
        onApply(
            Object.fromEntries(
                Object.entries(draft).filter(([, filter]) => isSet(filter)),
            ) as Filters,
        );
        onClose();
    };
    const footer = (
        <View style={styles.buttons}>
            <Button
                variant="secondary"
                label="重置"
                onPress={() => setDraft({keyword: value.keyword} as Filters)}
                style={styles.reset}
            />
            <Button label="确定" onPress={apply} style={styles.apply} />
        </View>
    );

    return (
        <Sheet visible title="筛选" onClose={onClose} footer={footer}>
            <ChipMultiChoice
                label="热门地区"
                options={REGION_OPTIONS}
                value={draft.regions}
                onChange={regions => change({regions})}
            />
            <ChipMultiChoice
                label="院校特色（须同时满足）"
                options={BADGE_OPTIONS}
                value={draft.badges}
                onChange={badges => change({badges})}
            />
            {!hideLevels && (
                <ChipMultiChoice
                    label="办学层次"
                    options={optionsOf(LEVEL_NAMES)}
                    value={draft.levels}
                    onChange={levels => change({levels})}
                />
            )}
            <ChipMultiChoice
                label="办学性质"
                options={optionsOf(OWNERSHIP_NAMES)}
                value={draft.ownerships}
                onChange={ownerships => change({ownerships})}
            />
            <ChipMultiChoice
                label="院校类型"
                options={TYPE_OPTIONS}
                value={draft.types}
                onChange={types => change({types})}
            />
            <ChipMultiChoice
                label="所在省份"
                hint={draft.provinces?.length ? undefined : '选了省份后，还可以选城市'}
                options={PROVINCE_OPTIONS}
                value={draft.provinces}
                onChange={provinces =>
                    change({
                        provinces,
                        cities: draft.cities?.filter(city => citiesIn(provinces).includes(city)),
                    })
                }
            />
            {cities.length > 0 && (
                <ChipMultiChoice
                    label="所在城市"
                    options={cities.map(city => ({value: city, label: city}))}
                    value={draft.cities}
                    onChange={chosen => change({cities: chosen})}
                />
            )}
            <ErrorNotice error={error} />
            {extra?.(draft, change)}
        </Sheet>
    );
};

/** Edits a copy of the filters, and hands it over on 确定. */
export const InstitutionFilterSheet = <Filters extends InstitutionFilters>(
    props: Props<Filters>,
) => (props.visible ? <OpenSheet {...props} /> : null);

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', gap: spacing.md},
    reset: {flex: 1},
    apply: {flex: 2},
});
