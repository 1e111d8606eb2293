import { brand, radius, space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectIsSignedIn } from '../../state/broadcasts/selectors';
import { useAppSelector } from '../../state/hooks';
import { AppText, Card, Icon } from '../common';
import { Field } from '../field/Field';

const PICTURE_SIZE = 112;

export function IntroCard(): ReactElement {
    const { t } = useTranslation();
    const isSignedIn = useAppSelector(selectIsSignedIn);
    return (
        <Card style={styles.card}>
            <View>
                <View style={styles.picture}>
                    <Field view="infield" width={PICTURE_SIZE} height={PICTURE_SIZE} />
                </View>
                <View style={styles.signal}>
                    <Icon name="access-point" size={26} color="onNavy" />
                </View>
            </View>
            <AppText variant="title" align="center" role="heading" aria-level={2}>
                {t('broadcast.intro.title')}
            </AppText>
            <AppText color="muted" align="center">
                {t('broadcast.intro.body')}
            </AppText>
            {!isSignedIn && (
                <AppText variant="caption" color="muted" align="center">
                    {t('broadcast.signIn.why')}
                </AppText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', paddingVertical: space.xl },
    picture: { borderRadius: radius.pill, overflow: 'hidden' },
    signal: {
        position: 'absolute',
        right: -space.md,
        top: -space.xs,
        padding: space.sm,
        borderRadius: radius.pill,
        backgroundColor: brand.live,
    },
});
