import type { Translation } from '../../i18n';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: Translation<typeof english> = {
    tagline: 'La libreta de anotación que va al ritmo del juego.',
    teamName: 'Nombre del equipo',
    teamExample: 'p. ej., Zorros del Río',
    start: 'Crear equipo',
    privacy: 'No necesitas cuenta. Funciona sin conexión y tus datos se quedan en este dispositivo.',
};
