import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../config/theme';
import {joinDetails} from '../../../utils/format';
import {Button} from '../Button';
import {Text} from '../Text';

interface Props {
    count: string | undefined;
    /** The filters in use. */
    words: string[];
    note?: string;
    onClear: () => void;
}

/** How many were found and by which filters, with a way to drop them. */
export const ResultCount = ({count, words, note, onClear}: Props) => (
    <View style={styles.line}>
        <Text aria-live="polite" color="secondary" style={styles.words}>
            {joinDetails(count, ...words, note)}
        </Text>
        {words.length > 0 && <Button variant="text" compact label="清除筛选" onPress={onClear} />}
    </View>
);

const styles = StyleSheet.create({
    line: {flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs},
    words: {flex: 1},
});
