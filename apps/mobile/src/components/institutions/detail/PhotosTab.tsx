import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../../config/theme';
import {EmptyState} from '../../shared/EmptyState';
import {Text} from '../../shared/Text';
import {Touchable} from '../../shared/Touchable';
import {VirtualList} from '../../shared/VirtualList';
import {TabPage, type TabProps} from './TabPage';

const Photo = ({uri, label}: {uri: string; label: string}) => {
    const [failedUri, setFailedUri] = useState<string>();
    return (
        <View style={styles.frame}>
            {failedUri === uri ? (
                <Touchable onPress={() => setFailedUri(undefined)} style={styles.photo}>
                    <Text color="secondary" align="center">
                        照片没能加载，点此重试
                    </Text>
                </Touchable>
            ) : (
                <Image
                    alt={label}
                    aria-label={label}
                    source={{uri}}
                    onError={() => setFailedUri(uri)}
                    style={styles.photo}
                />
            )}
        </View>
    );
};

export const PhotosTab = ({institution: {name, photos}}: TabProps) =>
    photos.length > 0 ? (
        <VirtualList
            tabIndex={0}
            data={photos}
            renderItem={({item, index}) => (
                <Photo uri={item} label={`${name}校园照片 ${index + 1}`} />
            )}
            contentContainerStyle={styles.list}
        />
    ) : (
        <TabPage>
            <EmptyState
                icon="institution"
                title="暂未收录校园照片"
                message="可以到院校官网看看校园环境。"
            />
        </TabPage>
    );

const styles = StyleSheet.create({
    list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
    frame: {
        aspectRatio: 3 / 2,
        marginTop: spacing.md,
        borderRadius: radii.card,
        overflow: 'hidden',
        backgroundColor: colors.card,
    },
    photo: {flex: 1, justifyContent: 'center'},
});
