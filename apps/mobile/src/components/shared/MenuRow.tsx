import type {IconName} from '../../assets/icons';
import {colors} from '../../config/theme';
import type {Action} from './Button';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {Text} from './Text';

interface Props extends Action {
    icon?: IconName;
    detail?: string;
    /** The present setting, before the chevron. */
    value?: string;
    last?: boolean;
}

/** A row of a menu card that opens something. */
export const MenuRow = ({icon, label, value, ...row}: Props) => (
    <ListRow
        {...row}
        title={label}
        left={icon && <Icon name={icon} color={colors.accent} />}
        right={
            <>
                {value ? <Text color="secondary">{value}</Text> : null}
                <Icon name="chevronRight" size={18} />
            </>
        }
    />
);
