import { brand, radius } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../common';

const ICONS = { locked: 'lock', outOfPosition: 'exclamation-thick', resting: 'sleep', restingOnMound: 'sleep' } as const;

/** A small mark on the rim of a token. Lock, position and rest each have a place, so they can show at once. */
export function TokenBadge({ kind, tokenSize }: { kind: keyof typeof ICONS; tokenSize: number }): ReactElement {
    const size = Math.max(14, tokenSize * 0.42);
    return (
        <View style={[styles.badge, styles[kind], { width: size, height: size }]}>
            <Icon name={ICONS[kind]} size={size * 0.7} color="navy" />
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
    locked: { top: '-6%', left: '-18%', backgroundColor: brand.chalk },
    outOfPosition: { top: '-6%', right: '-18%', backgroundColor: brand.accent },
    resting: { top: '44%', right: '-24%', backgroundColor: brand.chalk },
    restingOnMound: { top: '44%', right: '-24%', backgroundColor: brand.outLamp },
});
