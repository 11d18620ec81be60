import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../assets/icons';
import {Illustration} from '../../assets/Illustration';
import {spacing} from '../../config/theme';
import {Button, type Action} from './Button';
import {Text} from './Text';

interface Props {
    title: string;
    /** What to do next. */
    message?: string;
    icon?: IconName;
    action?: Action;
}

export const EmptyState = ({title, message, icon = 'search', action}: Props) => (
    <View style={styles.state}>
        <Illustration icon={icon} />
        <Text variant="rowTitle" align="center">
            {title}
        </Text>
        {message ? (
            <Text color="secondary" align="center">
                {message}
            </Text>
        ) : null}
        {action && <Button {...action} compact style={styles.button} />}
    </View>
);

const styles = StyleSheet.create({
    state: {alignItems: 'center', gap: spacing.sm, padding: spacing.xl},
    button: {minWidth: 120, marginTop: spacing.sm},
});
