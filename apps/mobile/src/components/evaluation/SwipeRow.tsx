import {useDeferredValue, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type {IconName} from '../../assets/icons';
import {tones, type Tone} from '../../config/theme';
import type {Action} from '../shared/Button';
import {Icon} from '../shared/Icon';
import {Text} from '../shared/Text';
import {Touchable} from '../shared/Touchable';

interface Props {
    /** Names the row for screen readers, after each action's label. */
    subject: string;
    actions: (Action & {icon: IconName; tone: Tone})[];
}

const revealed = ({subject, actions}: Props, row: SwipeableMethods) => (
    <View style={styles.actions}>
        {actions.map(({label, icon, tone, onPress}) => (
            <Touchable
                key={label}
                aria-label={`${label}${subject}`}
                tabIndex={-1}
                onPress={() => {
                    row.reset();
                    onPress();
                }}
                style={[styles.action, {backgroundColor: tones[tone].fill}]}>
                <Icon name={icon} color={tones[tone].text} />
                <Text variant="caption" style={{color: tones[tone].text}}>
                    {label}
                </Text>
            </Touchable>
        ))}
    </View>
);

/**
 * Swiping left is a shortcut: each action can also be reached by opening the row. Setting up the
 * gestures takes longer than drawing the row, so it shows first without them.
 */
export const SwipeRow = ({children, ...props}: PropsWithChildren<Props>) =>
    useDeferredValue(true, false) ? (
        <Swipeable
            overshootRight={false}
            renderRightActions={(_progress, _offset, row) => revealed(props, row)}>
            {children}
        </Swipeable>
    ) : (
        children
    );

const styles = StyleSheet.create({
    // In a browser, the library's wrapper would go on ignoring presses after the row has opened.
    actions: {flexDirection: 'row', pointerEvents: 'auto'},
    action: {minWidth: 68, alignItems: 'center', justifyContent: 'center'},
});
