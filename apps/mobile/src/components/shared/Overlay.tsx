import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, StyleSheet} from 'react-native';
import {colors} from '../../config/theme';

export interface OverlayProps {
    visible: boolean;
    title: string;
    onClose: () => void;
}

/** The scrim behind a sheet or dialog. It steps aside while another screen covers its own. */
export const Overlay = ({
    visible,
    title,
    onClose,
    justify,
    children,
}: PropsWithChildren<OverlayProps & {justify: 'center' | 'flex-end'}>) => {
    const focused = useIsFocused();
    return visible && focused ? (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onClose}>
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles.scrim, {justifyContent: justify}]}>
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={() => onClose()}
                    style={StyleSheet.absoluteFill}
                />
                {children}
            </KeyboardAvoidingView>
        </Modal>
    ) : null;
};

const styles = StyleSheet.create({
    scrim: {flex: 1, alignItems: 'center', backgroundColor: colors.scrim},
});
