import { openPositions } from '@rosinbook/shared/lineup';
import { radius, space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSnackbar } from '../../hooks/useMessages';
import { useOpenLineup } from '../../state/lineups/useOpenLineup';
import { makeStyles } from '../../styles/theme';
import { AppText, Icon, NARROW_MAX_WIDTH, Touchable, type IconName } from '../common';
import { LineupNameDialog } from './LineupNameDialog';
import { useAutoLineup } from './useAutoLineup';

interface KeyProps {
    icon: IconName;
    label: string;
    /** The likeliest next step. */
    filled?: boolean;
    onPress: () => void;
}

function ActionKey({ icon, label, filled, onPress }: KeyProps): ReactElement {
    const styles = useStyles();
    const color = filled ? 'onPrimary' : 'primary';
    return (
        <Touchable aria-label={label} onPress={() => onPress()} style={[styles.key, filled && styles.filled]}>
            <Icon name={icon} size={20} color={color} />
            <AppText
                variant="small"
                color={color}
                align="center"
                numberOfLines={2}
                maxFontSizeMultiplier={1.1}
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

interface Props {
    /** The inning that the diamond shows. */
    inningNumber: number;
    vertical?: boolean;
}

export const LineupActions = memo(function LineupActions({ inningNumber, vertical }: Props): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const showSnack = useSnackbar();
    const fillLineup = useAutoLineup(inningNumber);
    const { lineup, stored } = useOpenLineup();
    const [saving, setSaving] = useState(false);
    const ready = openPositions(lineup).length === 0;

    return (
        <View style={vertical ? styles.column : styles.row}>
            <ActionKey icon="strategy" label={t('lineup.actions.tactics')} onPress={() => router.navigate('/tactics')} />
            {lineup.draft ? (
                <ActionKey icon="content-save-outline" label={t('common.save')} onPress={() => setSaving(true)} />
            ) : (
                <ActionKey
                    icon="check"
                    label={t('lineup.actions.saved')}
                    onPress={() => showSnack({ message: t('lineup.saved.upToDate') })}
                />
            )}
            <ActionKey icon="table-account" label={t('innings.open')} onPress={() => router.navigate('/innings')} />
            <ActionKey icon="auto-fix" label={t('lineup.actions.auto')} filled={!ready} onPress={fillLineup} />
            <ActionKey
                icon="play"
                label={t('lineup.actions.startGame')}
                filled={ready}
                onPress={() => router.navigate(stored ? `/game/new?lineupId=${lineup.id}` : '/game/new')}
            />
            {saving && <LineupNameDialog purpose="save" onClose={() => setSaving(false)} />}
        </View>
    );
});

const useStyles = makeStyles((palette) => ({
    column: { flex: 1, gap: space.xs },
    row: {
        flexDirection: 'row',
        gap: space.xs,
        minHeight: 56,
        width: '100%',
        maxWidth: NARROW_MAX_WIDTH,
        alignSelf: 'center',
        paddingHorizontal: space.md,
        paddingBottom: space.sm,
    },
    key: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: 56,
        minHeight: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 1,
        borderRadius: radius.md,
        backgroundColor: palette.primaryTint,
    },
    label: { lineHeight: 13, paddingBottom: 2 },
    filled: { backgroundColor: palette.primary },
}));
