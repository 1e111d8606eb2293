import type { StatColumn } from '@rosinbook/shared/stats';
import { space } from '@rosinbook/shared/theme';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Hairline, IconButton } from '../common';
import { Figures } from '../stats/Figures';
import { GlossarySheet } from '../stats/GlossarySheet';

const HEADLINES = 4;
const MOST_IN_A_ROW = 6;

interface Props<Line> extends PropsWithChildren {
    title: string;
    columns: StatColumn<Line>[];
    line: Line;
}

/** One player's season line: the first four figures large, the rest under them. */
export function LineCard<Line>({ title, columns, line, children }: Props<Line>): ReactElement {
    const { t } = useTranslation();
    const [isExplaining, setExplaining] = useState(false);
    const figures = columns.map(({ head, text }) => ({ label: head(t), text: text(line) }));
    const rest = figures.slice(HEADLINES);
    const help = (
        <View style={styles.help}>
            <IconButton icon="help-circle-outline" label={t('stats.glossary')} onPress={() => setExplaining(true)} />
        </View>
    );

    return (
        <Card title={title} aside={help}>
            <Figures large figures={figures.slice(0, HEADLINES)} />
            {rest.length > 0 && (
                <>
                    <Hairline />
                    <Figures figures={rest} columns={Math.ceil(rest.length / Math.ceil(rest.length / MOST_IN_A_ROW))} />
                </>
            )}
            {children}
            {isExplaining && <GlossarySheet columns={columns} onClose={() => setExplaining(false)} />}
        </Card>
    );
}

const styles = StyleSheet.create({ help: { marginVertical: -space.md, marginRight: -space.md } });
