import { monthsAfter } from '@rosinbook/shared/schedule';
import type { Day } from '@rosinbook/shared/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../i18n/useDateFormat';
import { ChoiceGrid } from './ChoiceGrid';

/** The twelve months of the year that `month` is in. */
export function MonthGrid({ month, onChange }: { month: Day; onChange: (month: Day) => void }): ReactElement {
    const { t } = useTranslation();
    const formatDate = useDateFormat();
    const options = Array.from({ length: 12 }, (_, index) => {
        const value = monthsAfter(`${month.slice(0, 4)}-01-01`, index);
        return { value, label: formatDate(value, 'monthShort'), accessibilityLabel: formatDate(value, 'monthAndYear') };
    });
    return <ChoiceGrid label={t('schedule.picker.month')} columns={3} options={options} value={month} onChange={onChange} />;
}
