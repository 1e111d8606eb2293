import type { Backdrop } from '@rosinbook/shared/tactics';
import { brand, radius, space, TOUCH_TARGET, withAlpha } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../state/hooks';
import { changeBackdrop } from '../../state/tactics/thunks';
import { AppText, Icon, Touchable, type IconName } from '../common';

const INSET = 6;

interface SwitchProps {
    corner: 'left' | 'right';
    label: string;
    icon: IconName;
    on: boolean;
    flipped: Partial<Backdrop>;
}

function CornerSwitch({ corner, label, icon, on, flipped }: SwitchProps): ReactElement {
    const dispatch = useAppDispatch();
    const color = on ? 'navy' : 'onNavy';
    return (
        <Touchable
            role="switch"
            aria-checked={on}
            aria-label={label}
            onPress={() => dispatch(changeBackdrop(flipped))}
            style={[styles.control, on && styles.on, { [corner]: INSET }]}
        >
            <Icon name={icon} size={20} color={color} />
            <AppText variant="small" color={color} maxFontSizeMultiplier={1.1}>
                {label}
            </AppText>
        </Touchable>
    );
}

/** They stand in the corners behind home plate, which are out of the park in both views. */
export function BackdropSwitches({ backdrop: { view, showsFielders } }: { backdrop: Backdrop }): ReactElement {
    const { t } = useTranslation();
    const zoomed = view === 'infield';
    return (
        <>
            <CornerSwitch
                corner="left"
                label={t('tactics.infield')}
                icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
                on={zoomed}
                flipped={{ view: zoomed ? 'whole' : 'infield' }}
            />
            <CornerSwitch
                corner="right"
                label={t('tactics.fielders')}
                icon={showsFielders ? 'account-group' : 'account-group-outline'}
                on={showsFielders}
                flipped={{ showsFielders: !showsFielders }}
            />
        </>
    );
}

const styles = StyleSheet.create({
    control: {
        position: 'absolute',
        bottom: INSET,
        minWidth: TOUCH_TARGET + space.sm,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: space.xs,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.sm,
        backgroundColor: withAlpha(brand.white, 0.14),
    },
    on: { backgroundColor: brand.chalk },
});
