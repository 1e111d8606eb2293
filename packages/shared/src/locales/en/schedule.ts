export const schedule = {
    today: 'Today',
    picker: {
        month: 'Month',
        previous: {
            month: 'Previous month',
            year: 'Previous year',
        },
        next: {
            month: 'Next month',
            year: 'Next year',
        },
        time: 'Time',
        hour: 'Hour',
        minute: 'Minute',
        halfOfDay: 'AM or PM',
        am: 'AM',
        pm: 'PM',
        earlier: 'One minute earlier',
        later: 'One minute later',
    },
};
