import { radius } from '@rosinbook/shared/theme';
import type { Day } from '@rosinbook/shared/time';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormat } from '../../i18n/useDateFormat';
import { makeStyles } from '../../styles/theme';
import { AppText, Touchable } from '../common';

/** What a day holds: drawn under its number, and said after its date. */
export interface DayMarks {
    picture: ReactNode;
    label: string;
}

interface Props {
    day: Day;
    isSelected: boolean;
    isToday: boolean;
    marks?: DayMarks;
    onPress: (day: Day) => void;
}

export function DayCell({ day, isSelected, isToday, marks, onPress }: Props): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const formatDate = useDateFormat();
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={[formatDate(day, 'long'), isToday && t('schedule.today'), marks?.label].filter(Boolean).join(', ')}
            testID={`day-${day}`}
            onPress={() => onPress(day)}
            style={styles.cell}
        >
            <View collapsable={false} style={[styles.disc, isToday && styles.today, isSelected && styles.selected]}>
                <AppText
                    variant={isSelected || isToday ? 'bodyStrong' : 'body'}
                    color={isSelected ? 'onPrimary' : 'text'}
                    maxFontSizeMultiplier={1.3}
                >
                    {Number(day.slice(8))}
                </AppText>
            </View>
            <View style={styles.marks}>{marks?.picture}</View>
        </Touchable>
    );
}

const useStyles = makeStyles((palette) => ({
    cell: { flex: 1, alignItems: 'center', paddingTop: 3 },
    disc: { width: 30, height: 30, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
    today: { borderWidth: 2, borderColor: palette.primary },
    selected: { backgroundColor: palette.primary },
    marks: { height: 13, paddingTop: 2, flexDirection: 'row', gap: 2 },
}));
