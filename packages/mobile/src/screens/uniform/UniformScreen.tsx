import { space } from '@rosinbook/shared/theme';
import { looksAlike } from '@rosinbook/shared/uniform';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBar, Button, Footer, Screen, ScrollBody, Segmented } from '../../components/common';
import { ColorsCard } from '../../components/uniform/ColorsCard';
import { JerseyStage } from '../../components/uniform/JerseyStage';
import { PatternPicker, PresetPicker } from '../../components/uniform/UniformPickers';
import { goBack } from '../../hooks/goBack';
import { useActiveTeam } from '../../hooks/useActiveTeam';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSnackbar } from '../../hooks/useMessages';
import { useWideLayout } from '../../hooks/useWideLayout';
import { useAppDispatch } from '../../state/hooks';
import { teamSaved } from '../../state/teams/teamsSlice';

const SECTIONS = ['presets', 'design'] as const;

export function UniformScreen(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showSnack = useSnackbar();
    const isWide = useWideLayout();
    const team = useActiveTeam();
    const [uniform, setUniform] = useState(team.uniform);
    const [section, setSection] = useState<(typeof SECTIONS)[number]>('presets');
    const leave = useDiscardGuard(!looksAlike(uniform, team.uniform));

    const save = (): void => {
        dispatch(teamSaved({ ...team, uniform }));
        showSnack({ message: t('uniform.saved') });
        leave(goBack);
    };

    return (
        <Screen>
            <AppBar back title={t('team.tools.uniform')} subtitle={team.name} />
            <View style={[styles.fill, isWide && styles.columns]}>
                <JerseyStage uniform={uniform} teamName={team.name} />
                <View style={styles.fill}>
                    <View style={styles.sections}>
                        <Segmented
                            label={t('team.tools.uniform')}
                            options={SECTIONS.map((value) => ({ value, label: t(`uniform.sections.${value}`) }))}
                            value={section}
                            onChange={setSection}
                        />
                    </View>
                    <ScrollBody key={section}>
                        {section === 'presets' ? (
                            <PresetPicker uniform={uniform} teamName={team.name} onChange={setUniform} />
                        ) : (
                            <>
                                <PatternPicker uniform={uniform} onChange={setUniform} />
                                <ColorsCard uniform={uniform} onChange={setUniform} />
                            </>
                        )}
                    </ScrollBody>
                    <Footer>
                        <Button label={t('uniform.save')} onPress={save} />
                    </Footer>
                </View>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    columns: { flexDirection: 'row' },
    sections: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xs },
});
