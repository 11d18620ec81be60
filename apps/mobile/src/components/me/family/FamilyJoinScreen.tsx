import {INVITE_CODE_LENGTH, joinRequestSchema} from '@college-advisor/contract/family';
import {useCallback, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useJoinFamilyMutation} from '../../../api/family';
import type {ScreenProps} from '../../../config/routes/root';
import {colors, radii} from '../../../config/theme';
import {QrScanner} from '../../../platform/QrScanner';
import {Button} from '../../shared/Button';
import {Card} from '../../shared/Card';
import {Notice} from '../../shared/Notice';
import {Screen} from '../../shared/Screen';
import {Text} from '../../shared/Text';
import {showToast, toastError} from '../../shared/toast';
import {CodeForm} from '../CodeForm';

export const FamilyJoinScreen = ({navigation}: ScreenProps<'FamilyJoin'>) => {
    const [joinFamily] = useJoinFamilyMutation();
    const [entry, setEntry] = useState<'scan' | 'typed' | 'noCamera'>('scan');
    const lastScanned = useRef('');
    const onUnavailable = useCallback(() => setEntry('noCamera'), []);

    const join = async (input: {code: string}) => {
        await joinFamily(input).unwrap();
        showToast('已加入家庭共享');
        navigation.popTo('Family');
    };

    const onScanned = (code: string) => {
        if (code !== lastScanned.current) {
            lastScanned.current = code;
            const {data} = joinRequestSchema.safeParse({code});
            void (data ? join(data).catch(toastError) : showToast('这不是家庭共享的二维码'));
        }
    };

    return (
        <Screen title="加入家庭共享">
            {entry === 'noCamera' && (
                <Notice message="相机没有授权或无法使用。请输入家人二维码下方的邀请码。" />
            )}
            {entry === 'scan' ? (
                <Card>
                    <View style={styles.viewfinder}>
                        <QrScanner onScanned={onScanned} onUnavailable={onUnavailable} />
                    </View>
                    <Text align="center">对准家人手机上的二维码</Text>
                    <Button
                        variant="text"
                        label="改为输入邀请码"
                        onPress={() => setEntry('typed')}
                    />
                </Card>
            ) : (
                <Card>
                    <CodeForm
                        name="code"
                        schema={joinRequestSchema}
                        label="邀请码"
                        placeholder={`${INVITE_CODE_LENGTH} 位字母和数字，不分大小写`}
                        action="加入"
                        onSubmit={join}
                    />
                </Card>
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    viewfinder: {
        aspectRatio: 1,
        overflow: 'hidden',
        borderRadius: radii.menu,
        backgroundColor: colors.heading,
    },
});
