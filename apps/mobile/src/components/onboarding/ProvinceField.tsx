import {PROVINCES, type ProvinceCode} from '@college-advisor/contract/provinces';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {ChipChoice} from '../shared/ChipGroup';
import {Field, fieldBox} from '../shared/Field';
import {Icon} from '../shared/Icon';
import {PROVINCE_OPTIONS} from '../shared/options';
import {Sheet} from '../shared/Sheet';
import {Text} from '../shared/Text';
import {Touchable} from '../shared/Touchable';

interface Props {
    value: ProvinceCode | undefined;
    onChange: (province: ProvinceCode) => void;
    error?: string;
}

export const ProvinceField = ({value, onChange, error}: Props) => {
    const [open, setOpen] = useState(false);
    const shown = value ? PROVINCES[value].name : '请选择';
    return (
        <Field label="高考省份" error={error}>
            <Touchable
                aria-label={`高考省份：${shown}`}
                onPress={() => setOpen(true)}
                style={[fieldBox(error), styles.box]}>
                <Text variant="reading" color={value ? 'heading' : 'secondary'}>
                    {shown}
                </Text>
                <Icon name="chevronDown" size={18} />
            </Touchable>
            <Sheet visible={open} title="在哪个省份参加高考" onClose={() => setOpen(false)}>
                <ChipChoice
                    label="省份"
                    hideLabel
                    options={PROVINCE_OPTIONS}
                    value={value}
                    onChange={province => {
                        onChange(province);
                        setOpen(false);
                    }}
                />
            </Sheet>
        </Field>
    );
};

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingVertical: 0,
    },
});
