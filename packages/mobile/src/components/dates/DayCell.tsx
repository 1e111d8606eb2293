import { radius, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { Day } from '@rosinbook/shared/time';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormat } from '../../i18n/useDateFormat';
import { makeStyles } from '../../styles/theme';
import { AppText, Touchable } from '../common';

export interface DayMarks {
    /** Rendered under the day number. */
    content: ReactNode;
    /** Appended to the accessible name of the day. */
    label: string;
}

interface Props {
    day: Day;
    isSelected: boolean;
    isToday: boolean;
    /** Centres the day number vertically, in a calendar that has no marks. */
    isCentered: boolean;
    marks?: DayMarks;
    onPress: (day: Day) => void;
}

export const DayCell = memo(function DayCell({ day, isSelected, isToday, isCentered, marks, onPress }: Props): ReactElement {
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
            style={[styles.cell, isCentered && styles.centered]}
        >
            {isSelected && <View style={styles.selection} />}
            <View style={[styles.number, isToday && styles.today]}>
                <AppText
                    variant={isSelected || isToday ? 'bodyStrong' : 'body'}
                    color={isToday ? 'onPrimary' : 'text'}
                    maxFontSizeMultiplier={1.3}
                >
                    {Number(day.slice(8))}
                </AppText>
            </View>
            {marks?.content}
        </Touchable>
    );
});

const useStyles = makeStyles((palette) => ({
    cell: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', paddingTop: 5 },
    centered: { paddingTop: 0, justifyContent: 'center' },
    selection: {
        position: 'absolute',
        inset: 0,
        marginHorizontal: 1,
        borderRadius: radius.sm,
        borderWidth: 2,
        borderColor: palette.primary,
        backgroundColor: palette.primaryTint,
    },
    number: { minWidth: 28, borderRadius: radius.pill, alignItems: 'center' },
    today: { backgroundColor: palette.primary },
}));
