import type {Product} from '@college-advisor/contract/vip';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../config/theme';
import {Footnote} from '../shared/Footnote';
import {Text} from '../shared/Text';
import {Touchable} from '../shared/Touchable';
import {formatPrice} from './wording';

interface Props {
    products: Product[];
    chosen: Product;
    onChoose: (product: Product) => void;
}

export const ProductChoice = ({products, chosen, onChoose}: Props) => (
    <View role="radiogroup" aria-label="套餐" style={styles.products}>
        {products.map(product => {
            const {id, days, quantity, priceFen, listPriceFen} = product;
            return (
                <Touchable
                    key={id}
                    role="radio"
                    aria-checked={product === chosen}
                    onPress={() => onChoose(product)}
                    style={[styles.product, product === chosen && styles.chosen]}>
                    <Text variant="rowTitle">
                        {quantity > 1 ? `${days} 天 × ${quantity} 个` : `${days} 天`}
                    </Text>
                    <Text variant="title" color="accent">
                        {formatPrice(priceFen)}
                    </Text>
                    {priceFen < listPriceFen && (
                        <Footnote>原价 {formatPrice(listPriceFen)}</Footnote>
                    )}
                </Touchable>
            );
        })}
    </View>
);

const styles = StyleSheet.create({
    products: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
    product: {
        flexGrow: 1,
        flexBasis: 120,
        alignItems: 'center',
        padding: spacing.md,
        borderRadius: radii.menu,
        borderWidth: 2,
        borderColor: colors.divider,
    },
    chosen: {borderColor: colors.accent, backgroundColor: colors.fieldTint},
});
